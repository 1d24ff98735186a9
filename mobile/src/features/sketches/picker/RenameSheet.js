import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {z} from 'zod';

import {Button} from '../../../components/Button.js';
import {FormTextField} from '../../../components/FormTextField.js';
import {Sheet} from '../../../components/Sheet.js';
import {createRequiredTextSchema} from '../../../components/textSchemas.js';
import {sketchRenamed} from '../../../store/sketches/sketchesSlice.js';

function RenameForm({sketch, onSaved}) {
  const {t} = useTranslation('sketches');
  const dispatch = useDispatch();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(z.object({title: createRequiredTextSchema(t)})),
    defaultValues: {title: sketch.title},
  });

  const saveTitle = handleSubmit(({title}) => {
    dispatch(sketchRenamed({id: sketch.id, title}));
    onSaved();
  });

  return (
    <>
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="title"
        label={t('name')}
        returnKeyType="done"
        onSubmitEditing={saveTitle}
      />
      <Button title={t('save')} onPress={saveTitle} />
    </>
  );
}

export function RenameSheet({sketch, onClose}) {
  const {t} = useTranslation('sketches');
  return (
    <Sheet title={t('rename')} onClose={onClose}>
      <RenameForm sketch={sketch} onSaved={onClose} />
    </Sheet>
  );
}
