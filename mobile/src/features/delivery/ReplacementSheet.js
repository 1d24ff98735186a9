import {zodResolver} from '@hookform/resolvers/zod';
import {normalizeDeliveryText} from '@sokuten/core';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from '../../components/Button.js';
import {FormTextField} from '../../components/FormTextField.js';
import {Sheet} from '../../components/Sheet.js';

const MAX_REPLACEMENT_LENGTH = 10;

function createReplacementSchema(t) {
  const replacement = z
    .string()
    .trim()
    .max(
      MAX_REPLACEMENT_LENGTH,
      t('validation.tooLong', {limit: MAX_REPLACEMENT_LENGTH}),
    )
    .refine(
      text => normalizeDeliveryText(text).unsupportedCharacters.length === 0,
      t('replacement.notAllowed'),
    );
  return z.object({replacement});
}

function ReplacementForm({initialReplacement, onSave}) {
  const {t} = useTranslation('delivery');
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(createReplacementSchema(t)),
    defaultValues: {replacement: initialReplacement},
  });
  const submitForm = handleSubmit(({replacement}) => onSave(replacement));
  return (
    <>
      <FormTextField
        control={control}
        name="replacement"
        label={t('replacement.label')}
        hint={t('replacement.hint')}
        autoCapitalize="none"
        autoFocus={initialReplacement === ''}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button title={t('save')} onPress={submitForm} />
    </>
  );
}

/** Asks what PHOTO.XML writes in place of `character`. */
export function ReplacementSheet({character, replacement, onSave, onClose}) {
  const {t} = useTranslation('delivery');
  return (
    <Sheet
      title={t('replacement.title', {character})}
      subtitle={t('replacement.scope')}
      onClose={onClose}>
      <ReplacementForm initialReplacement={replacement} onSave={onSave} />
    </Sheet>
  );
}
