export default {
  title: 'Settings',
  camera: 'Camera',
  defaultResolution: 'Default resolution',
  locationHint: 'Write latitude and longitude into photos',
  display: 'Display',
  theme: 'Theme',
  themes: {navy: 'Navy', daylight: 'Daylight'},
  language: 'Language',
  phoneLanguage: 'Same as the phone',
  other: 'Other',
  account: {
    signedIn: 'Signed in',
    signedOut: 'Not signed in',
    benefit: 'A free account adds 436 sketches',
    sketchCount: '{{sketchCount}} sketches on this phone',
    signIn: 'Sign in',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out {{email}}?',
    message:
      'The reference sketches lock until you sign in again, which needs a signal. Your projects and photos stay.',
    messageWithKey:
      'Licensed features and the reference sketches lock until you sign in again, which needs a signal. Your projects and photos stay.',
  },
  deleteAccount: {
    title: 'Delete account',
    deleted: 'Deleted for good',
    deletedDetail:
      'Your account, and everything that you sent to the office with it. A license key on the account has to be entered again.',
    kept: 'Kept on this phone',
    keptDetail:
      'Your projects, measurements, photos and the sketches on your items.',
    passwordHint: 'Enter your password to confirm.',
    confirm: 'Delete my account',
    success: 'Account deleted',
  },
  about: {
    title: 'About Sokuten',
    version: 'Version {{version}}',
    limits: 'Before you submit to a client',
    delivery: 'Electronic delivery',
    deliveryDetail:
      'The package follows MLIT’s digital photo management standard of March 2023. It has not been through MLIT’s own checker, so run that before you deliver.',
    tamperCheck: 'Tamper check',
    tamperCheckDetail:
      'Sokuten uses its own open SHA-256 check. It is not certified by J-COMSIA, so your client must agree to it.',
    blackboardData: 'Blackboard data in photos',
    blackboardDataDetail:
      'With a license, the board’s values are written into each photo. Import into other makers’ ledger programs is untested.',
    expressways: 'Expressway works',
    expresswaysDetail:
      'Photos can carry latitude, longitude and their classification. Sokuten does not claim to meet the NEXCO rules.',
    sketches: 'Reference sketches',
    sketchesDetail:
      'These are our own drawings, organised after the national as-built standard of March 2025, and not its official figures. Take the standard values from your client.',
    forms: 'Report form and photo ledger',
    formsDetail:
      'They are modelled on the customary as-built forms. Ask whether your client requires its own.',
    data: 'Your data',
    storage: 'Kept on this phone',
    storageDetail:
      'Measurements and photos leave the app only when you share or send them. Back up each project regularly.',
    crashReports: 'Crash reports',
    crashReportsDetail:
      'When the app fails, a technical report may go to Firebase Crashlytics. It has your account’s number, but not your email or photos.',
  },
};
