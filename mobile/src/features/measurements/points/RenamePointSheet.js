import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';

import {Button} from '../../../components/Button.js';
import {FormTextField} from '../../../components/FormTextField.js';
import {Sheet} from '../../../components/Sheet.js';
import {SwitchRow} from '../../../components/SwitchRow.js';
import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {selectStations} from '../../../store/points/pointSelectors.js';
import {pointsUpserted} from '../../../store/projects/itemsSlice.js';
import {selectPhotosByPointId} from '../../../store/projects/projectSelectors.js';
import {createLabelSchema} from './labelSchema.js';

function RenamePointForm({item, point, onClose}) {
  const {t} = useTranslation('measurements');
  const dispatch = useDispatch();
  const {showError} = useErrorHandler();
  const stations = useSelector(state => selectStations(state, item.workTypeId));
  const station = stations.find(({entries}) =>
    entries.some(entry => entry.point.id === point.id),
  );
  const hasPhotos = useSelector(state =>
    selectPhotosByPointId(state, item.workTypeId).has(point.id),
  );
  // Points are joined into a station by their label, so renaming only one splits it.
  const [isWholeStation, setIsWholeStation] = useState(true);
  const entries = isWholeStation ? station.entries : [{item, point}];
  const otherPoints = entries.flatMap(entry =>
    entry.item.points.filter(({id}) => id !== entry.point.id),
  );
  const {control, handleSubmit} = useForm({
    defaultValues: {label: point.label},
    resolver: zodResolver(z.object({label: createLabelSchema(t, otherPoints)})),
  });

  const saveLabel = handleSubmit(({label}) => {
    try {
      dispatch(
        pointsUpserted(
          entries.map(entry => ({
            id: entry.point.id,
            itemId: entry.item.id,
            label,
          })),
        ),
      );
      onClose();
    } catch (error) {
      showError(error);
    }
  });

  return (
    <>
      <FormTextField
        autoFocus
        control={control}
        name="label"
        label={t('point.label')}
        hint={hasPhotos && t('point.renameHint')}
        autoCorrect={false}
        onSubmitEditing={saveLabel}
      />
      {station.entries.length > 1 && (
        <SwitchRow
          title={t('point.renameAll')}
          isOn={isWholeStation}
          onChange={setIsWholeStation}
        />
      )}
      <Button title={t('save')} onPress={saveLabel} />
    </>
  );
}

export function RenamePointSheet({item, point, onClose}) {
  const {t} = useTranslation('measurements');
  return (
    <Sheet title={t('point.rename')} subtitle={item.name} onClose={onClose}>
      <RenamePointForm item={item} point={point} onClose={onClose} />
    </Sheet>
  );
}
