import {registrationSchema, PACKAGE_LIMITS, REPORT_TEXTS} from '@sokuten/core';

import {formatMegabytes} from '../views/formatters.js';

const minPasswordLength = registrationSchema.shape.password.minLength;
const partSize = formatMegabytes(PACKAGE_LIMITS.partByteCount);

function formatPhotoCount(count) {
  return count === 1 ? '1 photo' : `${count} photos`;
}

export const en = {
  terms: REPORT_TEXTS.en,
  formatPhotoCount,
  cancel: 'Cancel',
  navigation: {
    projects: 'Projects',
    import: 'Import',
    license: 'License',
    otherLanguage: '日本語',
    themes: {navy: 'Switch to Navy', daylight: 'Switch to Daylight'},
    previous: 'Previous',
    next: 'Next',
    back: 'Back',
    backToProjects: 'Back to projects',
  },
  account: {
    tagline: 'From the site to the ledger.',
    introduction:
      'Receive photos from the site, check them and print the albums.',
    signIn: 'Sign in',
    register: 'Create account',
    signOut: 'Sign out',
    email: 'Email',
    password: 'Password',
    passwordHint: `At least ${minPasswordLength} characters`,
    forgottenPassword:
      'Forgot your password? Ask whoever runs Sokuten at your company to reset it.',
  },
  transfers: {
    title: 'Received projects',
    sender: 'Sent by',
    received: 'Received',
    status: 'Status',
    parts: 'Parts',
    complete: 'Complete',
    formatAlteredCount: count => `${count} altered`,
    formatMissingFileCount: count =>
      count === 1 ? '1 file missing' : `${count} files missing`,
    formatMissingParts: (numbers, count) =>
      `${numbers.length === 1 ? 'Part' : 'Parts'} ${numbers.join(', ')} of ${count} missing`,
    missingPartsAdvice:
      'Some photos are not here yet. Ask the sender to retry, or import the missing file.',
    emptyTitle: 'Nothing received yet',
    emptyMessage:
      'On the phone, open the photo ledger and tap “Share / export to PC”. A zip file from the phone can be imported here.',
  },
  ledger: {
    tab: 'Photos',
    items: 'Work types and items',
    alteredPhotos: 'Altered photos',
    emptyTitle: 'No photos here',
    emptyMessage:
      'Choose another item, or ask the site to send the project again once it has been photographed.',
  },
  photo: {
    blackboard: 'Blackboard',
    details: 'Photo',
    tamperCheck: 'Tamper check',
    tamperCheckNote: 'Checked by the server on receipt',
    tamperStates: {
      ok: 'Unaltered',
      altered: 'Altered',
      unknown: 'File missing',
    },
    alteredAdvice:
      'This file differs from what the camera saved. Ask the site for the original or a retake.',
    outdatedAdvice:
      'The board no longer agrees with the report form. Use a later photo of this point.',
    missingAdvice:
      'The file was no longer on the phone when the project was sent.',
    judgements: {pass: 'Pass', fail: 'Fail', pending: 'Pending'},
    noLocation: 'No location recorded',
    locationSources: {gnss: 'GPS', network: 'Network'},
    modes: {cals: 'CALS', standard: 'Standard'},
    download: 'Download original',
  },
  documents: {
    tab: 'Albums and downloads',
    heading: 'Albums and report forms',
    album: 'Photo album',
    reportForm: 'Report form',
    noPhotos: 'No photos',
    empty: 'This project has no measurement items yet.',
    print: 'Print or save as PDF',
    loading: 'Loading…',
  },
  downloads: {
    heading: 'Downloads',
    csv: 'Measurements (CSV)',
    csvNote: 'Every point, ready for a spreadsheet',
    package: 'Original zip file',
    formatPartName: (number, count) =>
      `Original zip file, part ${number} of ${count}`,
    missing: 'Not received',
  },
  deletion: {
    action: 'Delete transfer',
    formatQuestion: ({name, photoCount}) =>
      `Delete “${name}” and its ${formatPhotoCount(photoCount)}?`,
    consequence:
      'It is removed from Sokuten Office for everyone and cannot be brought back. The project on the phone stays.',
  },
  import: {
    title: 'Import zip files',
    introduction:
      'For a zip file from “Share / export to PC” that came by mail, cloud storage or cable.',
    dropFiles: 'Drop zip files here',
    chooseFiles: 'Choose files',
    limits: `Several parts at once, up to ${partSize} each`,
    visibility: 'Everyone who holds your license key can see what you import.',
    waiting: 'Waiting',
    uploading: 'Uploading…',
    checking: 'Checking the photos…',
    done: 'Imported',
    pending: 'Imported as one part of a larger transfer',
    canceled: 'Canceled',
    offline: 'The server could not be reached. Check the connection and retry.',
    retry: 'Retry',
    open: 'Open project',
    lockedTitle: 'Importing needs an active license',
    lockedMessage: 'Enter the key that the site’s phones use.',
  },
  license: {
    introduction:
      'The key links the site’s phones to the office: you see what was sent under the key that you hold.',
    current: 'Your license',
    noKey: 'No key entered',
    expiry: 'Expiry date',
    key: 'License key',
    enterKey: 'Enter key',
    submit: 'Use this key',
    replacementNote:
      'With another key you no longer see what others sent under the present one.',
    statuses: {
      none: 'No license',
      active: 'Active',
      expired: 'Expired',
      invalid: 'Revoked',
    },
    descriptions: {
      none: 'Enter your company’s license key to see what the site sends.',
      active:
        'You see everything sent under this key, and can import zip files.',
      expired:
        'Your license has expired. What was received stays readable; importing needs an active key.',
      invalid:
        'Your license key was revoked. You see only what you sent yourself.',
    },
  },
  notices: {
    licenseLinked: 'The license key is now linked to your account.',
    transferDeleted: 'The transfer was deleted.',
  },
  errorTitles: {
    notFound: 'This page is not here',
    sessionInvalid: 'You have been signed out',
    other: 'That did not work',
  },
  errors: {
    emailRequired: 'Enter your email address.',
    emailInvalid: 'Enter an address such as name@example.com.',
    emailTaken: 'This email already has an account. Sign in instead.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: `Use at least ${minPasswordLength} characters.`,
    passwordTooLong:
      'This password is too long. Use up to 72 letters, or 24 Japanese characters.',
    credentialsInvalid: 'The email or the password is not right.',
    rateLimited: 'Too many attempts. Wait 15 minutes and try again.',
    sessionInvalid: 'Sign in again to continue.',
    licenseKeyRequired: 'Enter the license key.',
    licenseKeyMalformed: 'A key has only letters, digits and hyphens.',
    licenseKeyInvalid: 'This key is not valid. Check it for typing errors.',
    licenseKeyExpired: 'This key has expired. Ask for it to be renewed.',
    licenseRequired: 'Importing needs an active license.',
    packageDamaged:
      'The file is damaged or incomplete. Ask for it to be sent again.',
    packageForeign:
      'This is not a Sokuten file. Choose the zip file as the phone made it.',
    packageVersionUnsupported:
      'This file is from a newer Sokuten. The server needs an update.',
    packageTooLarge: `The file is too large. A Sokuten file is at most ${partSize}.`,
    storageQuotaExceeded:
      'Your storage is full. Delete older transfers and retry.',
    transferConflict:
      'A newer version of this transfer has already been received.',
    senderRequired: 'Only the sender can delete a transfer.',
    originForbidden:
      'The form was not sent from Sokuten Office, so nothing was changed.',
    notFound:
      'It may have been deleted, or sent under a license key that you do not hold.',
    requestInvalid: 'The request could not be read. Go back and try again.',
    serverError: 'The server had a problem. Try again in a moment.',
  },
};
