import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {Header} from '../../../components/Header.js';
import {ReorderList} from '../../../components/ReorderList.js';
import {Screen} from '../../../components/Screen.js';
import {
  selectProject,
  selectProjectSections,
} from '../../../store/projects/projectSelectors.js';
import {workTypesReordered} from '../../../store/projects/workTypesSlice.js';

export function WorkTypeOrderScreen({route}) {
  const {projectId} = route.params;
  const {t} = useTranslation('projects');
  const dispatch = useDispatch();
  const project = useSelector(state => selectProject(state, projectId));
  const sections = useSelector(state =>
    selectProjectSections(state, projectId),
  );
  return (
    <Screen
      header={<Header title={t('order.workTypes')} subtitle={project.name} />}>
      <ReorderList
        rows={sections.map(({workType, items}) => ({
          id: workType.id,
          title: workType.name,
          subtitle: t('itemCount', {count: items.length}),
        }))}
        onReorder={ids => dispatch(workTypesReordered(ids))}
      />
    </Screen>
  );
}
