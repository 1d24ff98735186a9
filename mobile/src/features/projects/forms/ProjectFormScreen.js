import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';

import {Button} from '../../../components/Button.js';
import {FormTextField} from '../../../components/FormTextField.js';
import {Header} from '../../../components/Header.js';
import {Screen} from '../../../components/Screen.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../../../components/textSchemas.js';
import {addProject} from '../../../store/projects/creationThunks.js';
import {selectProject} from '../../../store/projects/projectSelectors.js';
import {projectUpdated} from '../../../store/projects/projectsSlice.js';
import {DateField} from './DateField.js';
import {getFormMode, useRecordForm} from './useRecordForm.js';

function createProjectSchema(t) {
  return z.object({
    name: createRequiredTextSchema(t),
    contractNo: createOptionalTextSchema(t),
    contractor: createOptionalTextSchema(t),
    startDate: z.iso.date().nullable(),
    measurerName: createOptionalTextSchema(t),
  });
}

export function ProjectFormScreen({navigation, route}) {
  const {projectId} = route.params;
  const {t} = useTranslation('projects');
  const dispatch = useDispatch();
  const project = useSelector(state => selectProject(state, projectId));
  const {form, submitForm} = useRecordForm({
    schema: createProjectSchema(t),
    defaultValues: {
      name: project?.name ?? '',
      contractNo: project?.contractNo ?? '',
      contractor: project?.contractor ?? '',
      startDate: project?.startDate ?? null,
      measurerName: project?.measurerName ?? '',
    },
  });
  const typedName = useWatch({control: form.control, name: 'name'});
  // The one-line field shows only part of a long name, so the hint repeats it in full.
  const nameHint = typedName
    ? t('projectForm.namePreview', {name: typedName})
    : t('projectForm.nameHint');

  function saveProject(values) {
    if (project) {
      dispatch(projectUpdated({id: projectId, changes: values}));
      navigation.goBack();
    } else {
      const {id} = dispatch(addProject(values));
      navigation.replace('Project', {projectId: id});
    }
  }

  const getFieldProps = name => ({
    control: form.control,
    name,
    label: t(`projectForm.${name}`),
  });

  return (
    <Screen
      isScrollable
      header={<Header title={t(`projectForm.${getFormMode(project)}Title`)} />}
      footer={
        <Button
          title={project ? t('save') : t('projectForm.create')}
          onPress={() => submitForm(saveProject)}
        />
      }>
      <FormTextField
        {...getFieldProps('name')}
        autoFocus={!project}
        placeholder={t('projectForm.namePlaceholder')}
        hint={nameHint}
      />
      <SectionLabel title={t('projectForm.optionalFields')} />
      <FormTextField
        {...getFieldProps('contractNo')}
        autoCapitalize="characters"
      />
      <FormTextField {...getFieldProps('contractor')} autoCapitalize="words" />
      <DateField {...getFieldProps('startDate')} />
      <FormTextField
        {...getFieldProps('measurerName')}
        autoCapitalize="words"
        hint={t('projectForm.measurerHint')}
      />
    </Screen>
  );
}
