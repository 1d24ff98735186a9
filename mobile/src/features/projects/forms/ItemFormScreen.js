import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {ButtonRow} from '../../../components/ButtonRow.js';
import {FormTextField} from '../../../components/FormTextField.js';
import {Header} from '../../../components/Header.js';
import {Notice} from '../../../components/Notice.js';
import {Screen} from '../../../components/Screen.js';
import {showToast} from '../../../components/ToastHost.js';
import {addItem} from '../../../store/projects/creationThunks.js';
import {itemUpdated} from '../../../store/projects/itemsSlice.js';
import {
  selectItem,
  selectItems,
  selectPhotosByPointId,
  selectWorkType,
} from '../../../store/projects/projectSelectors.js';
import {
  createItemSchema,
  getItemFields,
  getItemFormValues,
  NEW_ITEM_VALUES,
} from './itemFormValues.js';
import {SketchField} from './SketchField.js';
import {StandardFields} from './StandardFields.js';
import {getFormMode, useRecordForm} from './useRecordForm.js';

function hasValue({designValue, actualValue}) {
  return designValue !== null || actualValue !== null;
}

function getDefaultValues({item, items, isAwaitingStandard}) {
  if (!item) {
    // The items of a work type usually share one sketch.
    return {...NEW_ITEM_VALUES, sketchId: items.at(-1)?.sketchId ?? null};
  }
  const values = getItemFormValues(item);
  return isAwaitingStandard ? {...values, standardKind: 'symmetric'} : values;
}

/** `sequenceItemIds` lists the items that a sketch has just added, whose standards the form asks for in turn. */
export function ItemFormScreen({navigation, route}) {
  const {workTypeId, itemId, isCopy, sequenceItemIds = []} = route.params;
  const {t} = useTranslation('projects');
  const dispatch = useDispatch();
  const workType = useSelector(state => selectWorkType(state, workTypeId));
  const items = useSelector(state => selectItems(state, workTypeId));
  const item = useSelector(state => selectItem(state, itemId));
  const photosByPointId = useSelector(state =>
    selectPhotosByPointId(state, workTypeId),
  );
  const mode = getFormMode(item, isCopy);
  const isInSequence = sequenceItemIds.length > 0;
  const itemNumber = sequenceItemIds.indexOf(itemId) + 1;
  const nextItemId = sequenceItemIds[itemNumber];
  const {form, submitForm} = useRecordForm({
    schema: createItemSchema(
      t,
      items.filter(other => isCopy || other !== item),
    ),
    defaultValues: getDefaultValues({
      item,
      items,
      isAwaitingStandard: isInSequence,
    }),
  });
  const sketchId = useWatch({control: form.control, name: 'sketchId'});
  const title = isInSequence
    ? t('itemForm.sequenceTitle', {
        itemNumber,
        itemCount: sequenceItemIds.length,
      })
    : t(`itemForm.${mode}Title`);

  function storeItem(values) {
    const fields = getItemFields(values);
    if (mode === 'edit') {
      dispatch(itemUpdated({id: itemId, changes: fields}));
    } else {
      dispatch(addItem({...item, ...fields, workTypeId}));
    }
  }

  function saveItem(values) {
    storeItem(values);
    if (nextItemId) {
      navigation.replace('ItemForm', {
        workTypeId,
        itemId: nextItemId,
        sequenceItemIds,
      });
    } else {
      navigation.goBack();
    }
  }

  function saveAndAddItem(values) {
    storeItem(values);
    showToast({
      tone: 'success',
      title: t('itemForm.added', {name: values.name}),
    });
    navigation.replace('ItemForm', {workTypeId});
  }

  return (
    <Screen
      isScrollable
      header={<Header title={title} subtitle={workType.name} />}
      footer={
        <ButtonRow>
          {mode === 'new' && (
            <Button
              variant="secondary"
              title={t('itemForm.addAnother')}
              label={t('itemForm.saveAndAddAnother')}
              onPress={() => submitForm(saveAndAddItem)}
            />
          )}
          <Button
            title={nextItemId ? t('saveAndContinue') : t('save')}
            onPress={() => submitForm(saveItem)}
          />
        </ButtonRow>
      }>
      {mode === 'copy' && <Notice message={t('itemForm.copyMessage')} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t('itemForm.name')}
        placeholder={t('itemForm.namePlaceholder')}
        autoFocus={mode !== 'edit'}
      />
      <StandardFields
        form={form}
        isUnitLocked={item?.points.some(hasValue)}
        hasPhotos={
          mode === 'edit' &&
          item.points.some(point => photosByPointId.has(point.id))
        }
      />
      <SketchField
        sketchId={sketchId}
        label={t('menu.sketch')}
        hint={t('itemForm.sketchHint')}
        onChange={sketch =>
          form.setValue('sketchId', sketch?.id ?? null, {shouldDirty: true})
        }
      />
    </Screen>
  );
}
