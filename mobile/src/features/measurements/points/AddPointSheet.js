import {zodResolver} from '@hookform/resolvers/zod';
import {suggestNextPoint} from '@sokuten/core';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {z} from 'zod';

import {Button} from '../../../components/Button.js';
import {DecimalField} from '../../../components/DecimalField.js';
import {FormTextField} from '../../../components/FormTextField.js';
import {Sheet} from '../../../components/Sheet.js';
import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {mergePointRows} from '../../../store/points/pointThunks.js';
import {selectItem} from '../../../store/projects/projectSelectors.js';
import {createLabelSchema, findPointByLabel} from './labelSchema.js';

function AddPointForm({item, onAdded}) {
  const {t} = useTranslation('measurements');
  const store = useStore();
  const {showError} = useErrorHandler();
  const schema = z.object({
    label: createLabelSchema(t, item.points),
    designValue: z.string().nullable(),
  });
  const {control, handleSubmit} = useForm({
    defaultValues: suggestNextPoint(item.points),
    resolver: zodResolver(schema),
  });
  const {
    field: {value: designValue, onChange: setDesignValue},
  } = useController({control, name: 'designValue'});

  const addPoint = handleSubmit(row => {
    try {
      store.dispatch(mergePointRows([{item, rows: [row]}]));
      const {points} = selectItem(store.getState(), item.id);
      onAdded(findPointByLabel(points, row.label));
    } catch (error) {
      showError(error);
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label={t('point.label')}
        autoCorrect={false}
      />
      <DecimalField
        label={t('point.designValue')}
        unit={item.unit}
        value={designValue}
        onChange={setDesignValue}
      />
      <Button title={t('add.one')} icon="add" onPress={addPoint} />
    </>
  );
}

/** Adds one point in station order. `onAdded` receives the new point. */
export function AddPointSheet({item, onAdded, onClose}) {
  const {t} = useTranslation('measurements');
  return (
    <Sheet title={t('add.one')} subtitle={item.name} onClose={onClose}>
      <AddPointForm item={item} onAdded={onAdded} />
    </Sheet>
  );
}
