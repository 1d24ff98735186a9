import {zodResolver} from '@hookform/resolvers/zod';
import {LIMITS} from '@sokuten/core';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from '../../../components/Button.js';
import {FormTextField} from '../../../components/FormTextField.js';
import {Sheet} from '../../../components/Sheet.js';
import {createOptionalTextSchema} from '../../../components/textSchemas.js';
import {useTask} from '../../../hooks/useTask.js';

/** Edits the board's manual `fields`. Closing the sheet in any way passes valid texts to `onChange`, by field key. */
export function ManualTextSheet({fields, onChange, onClose}) {
  const {t} = useTranslation('camera');
  const saveTask = useTask();
  const {control, handleSubmit, setFocus} = useForm({
    defaultValues: {texts: fields.map(field => field.text)},
    resolver: zodResolver(
      z.object({
        texts: z.array(createOptionalTextSchema(t, LIMITS.manualTextLength)),
      }),
    ),
  });

  function saveTexts({texts}) {
    onChange(
      Object.fromEntries(
        fields.map(({key}, index) => [key, texts[index] ?? '']),
      ),
    );
    onClose();
  }

  const finishEditing = handleSubmit(values =>
    saveTask.run(() => saveTexts(values)),
  );

  function getReturnKeyProps(index) {
    if (index === fields.length - 1) {
      return {returnKeyType: 'done', onSubmitEditing: () => finishEditing()};
    }
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(`texts.${index + 1}`),
    };
  }

  return (
    <Sheet title={t('entry.text')} onClose={finishEditing}>
      {fields.map(({key, label}, index) => (
        <FormTextField
          key={key}
          control={control}
          name={`texts.${index}`}
          label={label}
          autoFocus={index === 0}
          {...getReturnKeyProps(index)}
        />
      ))}
      <Button title={t('done')} onPress={() => finishEditing()} />
    </Sheet>
  );
}
