import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Header} from '../../../components/Header.js';
import {selectProject} from '../../../store/projects/projectSelectors.js';
import {TransferPanel} from './TransferPanel.js';

export function TransferScreen({route}) {
  const {projectId, photoIds} = route.params;
  const {t} = useTranslation('exports');
  const project = useSelector(state => selectProject(state, projectId));
  return (
    <TransferPanel
      projectId={projectId}
      photoIds={photoIds}
      header={<Header title={t('transfer.title')} subtitle={project.name} />}
    />
  );
}
