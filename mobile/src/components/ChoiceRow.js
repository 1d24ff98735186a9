import {ListRow} from './ListRow.js';

const ICONS = {
  checkbox: {checked: 'checkbox', unchecked: 'square-outline'},
  radio: {checked: 'radio-button-on', unchecked: 'radio-button-off'},
};

/** A ListRow with the role 'checkbox' or 'radio'. */
export function ChoiceRow({role = 'checkbox', isChecked, ...rowProps}) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      icon={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
      iconColor={isChecked ? 'link' : 'textMuted'}
      {...rowProps}
    />
  );
}
