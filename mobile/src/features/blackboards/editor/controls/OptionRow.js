import {StyleSheet} from 'react-native';

import {ChipGroup} from '../../../../components/ChipGroup.js';
import {ControlRow} from './ControlRow.js';

/** One choice among `values`, each titled by `getTitle(value)`. */
export function OptionRow({title, values, value, getTitle, onChange}) {
  const options = values.map(optionValue => ({
    value: optionValue,
    title: getTitle(optionValue),
  }));
  return (
    <ControlRow title={title}>
      <ChipGroup
        label={title}
        options={options}
        value={value}
        style={styles.chips}
        onChange={onChange}
      />
    </ControlRow>
  );
}

const styles = StyleSheet.create({chips: {flexShrink: 1}});
