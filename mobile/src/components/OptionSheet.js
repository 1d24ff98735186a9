import {View} from 'react-native';

import {ChoiceRow} from './ChoiceRow.js';
import {Sheet} from './Sheet.js';

/** A sheet that picks one of `options`, a short list of `{value, title, subtitle}`, and then closes. */
export function OptionSheet({title, options, value, onChange, onClose}) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(option => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.title}
            subtitle={option.subtitle}
            isChecked={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
