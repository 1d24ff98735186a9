import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';

import {Button} from '../../../components/Button.js';
import {FormTextField} from '../../../components/FormTextField.js';
import {Header} from '../../../components/Header.js';
import {Notice} from '../../../components/Notice.js';
import {Screen} from '../../../components/Screen.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {createOptionalTextSchema} from '../../../components/textSchemas.js';
import {addWorkType} from '../../../store/projects/creationThunks.js';
import {
  selectItems,
  selectProject,
  selectWorkType,
  selectWorkTypes,
} from '../../../store/projects/projectSelectors.js';
import {workTypeUpdated} from '../../../store/projects/workTypesSlice.js';
import {createUniqueNameSchema} from './nameSchema.js';
import {SketchField} from './SketchField.js';
import {SketchItemList} from './SketchItemList.js';
import {getFormMode, useRecordForm} from './useRecordForm.js';

function createWorkTypeSchema(t, otherWorkTypes) {
  return z.looseObject({
    name: createUniqueNameSchema(t, otherWorkTypes),
    middleClassification: createOptionalTextSchema(t),
    smallClassification: createOptionalTextSchema(t),
  });
}

export function WorkTypeFormScreen({navigation, route}) {
  const {projectId, workTypeId, isCopy} = route.params;
  const {t} = useTranslation('projects');
  const dispatch = useDispatch();
  const project = useSelector(state => selectProject(state, projectId));
  const workTypes = useSelector(state => selectWorkTypes(state, projectId));
  const workType = useSelector(state => selectWorkType(state, workTypeId));
  const storedItems = useSelector(state => selectItems(state, workTypeId));
  const mode = getFormMode(workType, isCopy);
  const {form, submitForm} = useRecordForm({
    schema: createWorkTypeSchema(
      t,
      workTypes.filter(other => isCopy || other !== workType),
    ),
    defaultValues: {
      name: workType?.name ?? '',
      middleClassification: workType?.middleClassification ?? '',
      smallClassification: workType?.smallClassification ?? '',
      sketch: null,
      sketchItems: [],
    },
  });
  const {control, getValues, setValue} = form;
  const currentSketch = useWatch({control, name: 'sketch'});

  function applySketch(sketch) {
    const measuredItems = sketch?.measuredItems ?? [];
    const name = getValues('name');
    const isNameTyped = name !== '' && name !== currentSketch?.title;
    if (!isNameTyped) {
      const isBuiltIn = measuredItems.length > 0;
      setValue('name', isBuiltIn ? sketch.title : '', {
        shouldValidate: isBuiltIn,
      });
    }
    setValue('sketch', sketch, {shouldDirty: true});
    setValue(
      'sketchItems',
      measuredItems.map(item => ({...item, isChecked: true})),
    );
  }

  function saveWorkType({sketch, sketchItems, ...fields}) {
    if (mode === 'edit') {
      dispatch(workTypeUpdated({id: workTypeId, changes: fields}));
      navigation.goBack();
    } else if (mode === 'copy') {
      dispatch(addWorkType({...workType, ...fields}, storedItems));
      navigation.goBack();
    } else {
      const itemFields = sketchItems
        .filter(item => item.isChecked)
        .map(({name, unit}) => ({name, unit, sketchId: sketch.id}));
      const added = dispatch(addWorkType({...fields, projectId}, itemFields));
      // The item form asks for each item's standard in turn, or for a first item.
      const sequenceItemIds = added.items.map(item => item.id);
      navigation.replace('ItemForm', {
        workTypeId: added.workType.id,
        itemId: sequenceItemIds[0],
        sequenceItemIds,
        pickedSketch: sketch,
      });
    }
  }

  const getFieldProps = name => ({
    control,
    name,
    label: t(`workTypeForm.${name}`),
    placeholder: t(`workTypeForm.${name}Placeholder`),
  });

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={t(`workTypeForm.${mode}Title`)}
          subtitle={project.name}
        />
      }
      footer={
        <Button
          title={mode === 'new' ? t('saveAndContinue') : t('save')}
          onPress={() => submitForm(saveWorkType)}
        />
      }>
      {mode === 'copy' && <Notice message={t('workTypeForm.copyMessage')} />}
      {mode === 'new' && (
        <SketchField
          sketchId={currentSketch?.id ?? null}
          label={t('workTypeForm.sketch')}
          hint={t('workTypeForm.sketchHint')}
          onChange={applySketch}
        />
      )}
      <FormTextField {...getFieldProps('name')} autoFocus={mode === 'copy'} />
      <SketchItemList control={control} />
      <SectionLabel title={t('workTypeForm.deliveryFields')} />
      <FormTextField {...getFieldProps('middleClassification')} />
      <FormTextField {...getFieldProps('smallClassification')} />
    </Screen>
  );
}
