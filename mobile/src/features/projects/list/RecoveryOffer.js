import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Notice} from '../../../components/Notice.js';
import {useFormatters} from '../../../hooks/useFormatters.js';
import {useTask} from '../../../hooks/useTask.js';
import {recoverProject} from '../../../store/recovery/recoveryThunks.js';

export function RecoveryOffer({recoveryFile}) {
  const {project} = recoveryFile.projectData;
  const {t} = useTranslation('recovery');
  const dispatch = useDispatch();
  const {formatDateTime} = useFormatters();
  const task = useTask();
  return (
    <Notice
      tone="warning"
      title={t('offerTitle', {name: project.name})}
      message={t('offerMessage', {date: formatDateTime(recoveryFile.savedAt)})}
      action={{
        title: t('confirm'),
        isBusy: task.isRunning,
        onPress: () => task.run(() => dispatch(recoverProject(project.id))),
      }}
    />
  );
}
