import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from './Button.js';
import {FormTextField} from './FormTextField.js';
import {Sheet} from './Sheet.js';
import {createRequiredTextSchema} from './textSchemas.js';

function NameForm({label, hint, initialName = '', maxLength, onSave}) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(
      z.object({name: createRequiredTextSchema(t, maxLength)}),
    ),
    defaultValues: {name: initialName},
  });
  const submitName = handleSubmit(({name}) => onSave(name));

  return (
    <>
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="name"
        label={label}
        hint={hint}
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <Button title={t('save')} onPress={submitName} />
    </>
  );
}

/** Asks for one required name, then closes and calls `onSave(name)`. */
export function NameSheet({title, onSave, onClose, ...formProps}) {
  function saveName(name) {
    onClose();
    onSave(name);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <NameForm {...formProps} onSave={saveName} />
    </Sheet>
  );
}
