const ICON_NAMES = {
  neutral: null,
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'close-circle',
};

/** The view of the `badge` partial. A status is an icon, a word and a colour, never colour alone. */
export function buildBadge(tone, text) {
  return {tone, text, iconName: ICON_NAMES[tone]};
}
