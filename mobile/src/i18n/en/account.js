export default {
  email: 'Email',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  welcome: {
    headline: 'Measure once.\nIt’s on the board.',
    benefit: 'A free account adds 436 reference sketches.',
    tabs: {register: 'Register', signIn: 'Sign in'},
    submit: {register: 'Create account', signIn: 'Sign in'},
    success: {register: 'Account created', signIn: 'Signed in'},
    passwordHint: 'At least 8 characters.',
    forgottenPassword:
      'Forgot your password? Whoever issues your license keys can reset it.',
    skip: 'Skip',
  },
  sessionExpired: {
    title: 'You were signed out',
    message: 'Your projects are still here. Sign in again from Settings.',
  },
  license: {
    title: 'License',
    key: 'License key',
    newKey: 'New license key',
    keyHint:
      'Ask your office for the key. Spaces, hyphens and letter case do not matter.',
    newKeyHint: 'Your current key stays until the new one is accepted.',
    signIn: 'Sign in to use your account’s key',
    replaceKey: 'Enter another key',
    paste: 'Paste',
    activate: 'Activate',
    activated: 'License active',
    statuses: {
      none: 'None',
      active: 'Active',
      overdue: 'Check needed',
      expired: 'Expired',
      invalid: 'Invalid',
    },
    summaries: {
      none: 'Tap to enter your key',
      active: 'Works offline until {{lockDate}}',
      overdue: 'Locked since {{lockDate}}',
      expired: 'Ended on {{expiryDate}}',
      invalid: 'This key was not accepted',
    },
    advice: {
      overdue:
        'The key has not been checked for 30 days. Connect and check it to unlock. Your data is kept.',
      expired:
        'Ask for a renewal and check again, or enter a new key. Your data is kept.',
    },
    validUntil: 'Valid until',
    lastChecked: 'Last checked',
    checkNow: 'Check now',
    checkResult: 'Key checked: {{status}}',
    owners: {account: 'On your account', phone: 'On this phone only'},
    features: {
      title: 'With a license',
      blackboards: 'Custom blackboards',
      blackboardsDetail: 'Your own fields and lines',
      office: 'Send to PC',
      officeDetail: 'Photos and values go to the office ledger',
      album: 'Photo album',
      albumDetail: 'A PDF per work type, ready to print',
      delivery: 'Electronic delivery',
      deliveryDetail: 'Photo information and PHOTO.XML',
      freeFeatures:
        'Measuring, photos, the 33 blackboards, report forms, CSV and backups need no license.',
    },
    link: {
      reason: 'Link this key to your account to send to the office.',
      action: 'Link',
      title: 'Link this phone’s key to your account?',
      message:
        'A linked key lets {{email}} send to the office, and follows you to any phone. Signing out removes it from this one.',
      confirm: 'Link key',
      cancel: 'Not now',
    },
    remove: {
      action: 'Remove',
      title: 'Remove the key from this phone?',
      message:
        'Licensed features lock. Your projects, photos and custom blackboards stay.',
    },
  },
  lock: {
    none: 'Needs a license key',
    invalid: 'Needs a valid license key',
    expired: 'Your license has expired',
    overdue: 'License not checked for 30 days',
    enterKey: 'Enter key',
    checkKey: 'Check key',
  },
  crash: {
    title: 'This screen stopped working',
    message:
      'Your saved measurements and photos are still on this phone. Go back to your projects to carry on.',
    restart: 'Back to projects',
  },
  errors: {
    offline: 'You are offline. Try again where there is a signal.',
    requestTimeout: 'The server took too long to answer. Try again.',
    serverError: 'The server has a problem. Try again later.',
    rateLimited: 'Too many attempts. Wait 15 minutes and try again.',
    sessionInvalid: 'You are signed out. Sign in and try again.',
    credentialsInvalid: 'The email or the password is wrong.',
    emailRequired: 'Enter your email.',
    emailInvalid: 'Enter an email such as name@example.com.',
    emailTaken: 'This email already has an account. Sign in instead.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least 8 characters.',
    passwordTooLong: 'Use at most 72 letters, or 24 Japanese characters.',
    passwordIncorrect: 'The password is wrong.',
    licenseKeyRequired: 'Enter your license key.',
    licenseKeyMalformed:
      'A key has 16 letters and digits. Check what you typed.',
    licenseKeyInvalid: 'This key is not valid. Check it for typing mistakes.',
    licenseKeyExpired: 'This key has expired. Ask for a renewal.',
    licenseRequired:
      'This needs an active license key on your account. Enter or link one in Settings.',
  },
};
