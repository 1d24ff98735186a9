import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button.js';
import {Field} from '../../../components/Field.js';
import {Icon} from '../../../components/Icon.js';
import {InputBox} from '../../../components/InputBox.js';
import {Sheet} from '../../../components/Sheet.js';
import {Text} from '../../../components/Text.js';
import {useFormatters} from '../../../hooks/useFormatters.js';
import {Calendar} from './Calendar.js';

/** A calendar bound to the field `name` of `control`, which holds YYYY-MM-DD or null. */
export function DateField({control, name, label}) {
  const {t} = useTranslation('projects');
  const {formatDate} = useFormatters();
  const {field} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  const dateText = field.value ? formatDate(field.value) : t('date.choose');

  function selectDate(date) {
    setIsOpen(false);
    field.onChange(date);
  }

  return (
    <Field label={label}>
      <InputBox
        label={label}
        aria-valuetext={dateText}
        isFocused={isOpen}
        onPress={() => setIsOpen(true)}>
        <Icon name="calendar-outline" color="textMuted" />
        <Text size="large" color={field.value ? 'text' : 'textMuted'}>
          {dateText}
        </Text>
      </InputBox>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Calendar selectedDate={field.value} onSelect={selectDate} />
          {field.value !== null && (
            <Button
              variant="link"
              title={t('date.clear')}
              onPress={() => selectDate(null)}
            />
          )}
        </Sheet>
      )}
    </Field>
  );
}
