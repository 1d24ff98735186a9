/** The tone and icon of each `warning` of a ledger entry. */
export const PHOTO_WARNINGS = {
  fileMissing: {tone: 'danger', icon: 'alert-circle'},
  altered: {tone: 'warning', icon: 'warning'},
  outdated: {tone: 'warning', icon: 'warning'},
};
