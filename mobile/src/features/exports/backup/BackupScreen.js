import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {ArchiveList} from '../../../components/ArchiveList.js';
import {Button} from '../../../components/Button.js';
import {Header} from '../../../components/Header.js';
import {Notice} from '../../../components/Notice.js';
import {Screen} from '../../../components/Screen.js';
import {ShareNextArchiveButton} from '../../../components/ShareNextArchiveButton.js';
import {showToast} from '../../../components/ToastHost.js';
import {useArchiveSharing} from '../../../hooks/useArchiveSharing.js';
import {useBackupStatus} from '../../../hooks/useBackupStatus.js';
import {useTask} from '../../../hooks/useTask.js';
import {countPhotoProblems} from '../../../store/archives/packageContents.js';
import {createBackup} from '../../../store/backups/createBackup.js';
import {selectProjectData} from '../../../store/projects/projectSelectors.js';
import {projectBackedUp} from '../../../store/projects/projectsSlice.js';
import {PackageContents} from '../PackageContents.js';
import {PackageProgressDialog} from '../PackageProgressDialog.js';
import {PhotoWarnings} from '../PhotoWarnings.js';
import {Section} from '../Section.js';
import {BackupSteps} from './BackupSteps.js';

function getCurrentStep({archives, nextArchive}) {
  if (archives.length === 0) {
    return 'create';
  }
  return nextArchive ? 'save' : 'confirm';
}

export function BackupScreen({navigation, route}) {
  const {projectId} = route.params;
  const {t, i18n} = useTranslation('exports');
  const dispatch = useDispatch();
  const projectData = useSelector(state => selectProjectData(state, projectId));
  const backupStatus = useBackupStatus(projectData.project);
  const task = useTask({hasInlineError: true});
  const [archives, setArchives] = useState([]);
  const sharing = useArchiveSharing(archives);
  const currentStep = getCurrentStep(sharing);

  function writeBackup() {
    task.run(async options => {
      setArchives(
        await dispatch(
          createBackup({
            ...options,
            projectId,
            nameSuffix: t('backup.fileNameSuffix'),
            language: i18n.language,
          }),
        ),
      );
    });
  }

  // The share sheet does not report whether a file was saved, so only the user can.
  function confirmBackup() {
    dispatch(projectBackedUp(projectId));
    showToast({tone: 'success', title: t('backup.confirmed')});
    navigation.goBack();
  }

  const buttonsByStep = {
    create: (
      <Button
        icon={task.error ? 'refresh' : 'archive-outline'}
        title={t(task.error ? 'retry' : 'backup.create')}
        onPress={writeBackup}
      />
    ),
    save: <ShareNextArchiveButton sharing={sharing} />,
    confirm: (
      <Button
        icon="checkmark"
        title={t('backup.confirm')}
        onPress={confirmBackup}
      />
    ),
  };
  const footer = (
    <>
      {task.errorText && <Notice tone="danger" message={task.errorText} />}
      {buttonsByStep[currentStep]}
    </>
  );
  return (
    <Screen
      isScrollable
      header={
        <Header title={t('backup.title')} subtitle={projectData.project.name} />
      }
      footer={footer}>
      {currentStep === 'create' ? (
        <Notice {...backupStatus.notice} />
      ) : (
        <ArchiveList sharing={sharing} />
      )}
      <PhotoWarnings {...countPhotoProblems(projectData)} />
      <BackupSteps currentStep={currentStep} />
      <Section title={t('backup.contents')}>
        <PackageContents projectData={projectData} />
      </Section>
      <PackageProgressDialog task={task} />
    </Screen>
  );
}
