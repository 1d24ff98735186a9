import {listPhotos} from '@sokuten/core';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '../../components/Button.js';
import {ExportedFilesView} from '../../components/ExportedFilesView.js';
import {Header} from '../../components/Header.js';
import {LicenseLock} from '../../components/LicenseLock.js';
import {ProgressBar} from '../../components/ProgressBar.js';
import {Screen} from '../../components/Screen.js';
import {StateView} from '../../components/StateView.js';
import {useKeepAwake} from '../../hooks/useKeepAwake.js';
import {useTask} from '../../hooks/useTask.js';
import {selectIsLicenseActive} from '../../store/license/licenseSelectors.js';
import {verifyPhotos} from '../../store/photos/verifyPhotos.js';
import {selectProjectData} from '../../store/projects/projectSelectors.js';
import {DeliveryCheck} from './DeliveryCheck.js';

/** Runs the tamper check on every photo as soon as it is shown. Leaving the screen cancels it. */
function PhotoVerification({header, projectData, onVerified, onCancel}) {
  const {t} = useTranslation('ledger');
  const dispatch = useDispatch();
  const task = useTask({hasInlineError: true});
  const [photos] = useState(() => listPhotos(projectData));
  useKeepAwake(task.isRunning);

  function startVerification() {
    task.run(async ({onProgress, signal}) => {
      await dispatch(verifyPhotos({photos, onProgress, signal}));
      onVerified();
    });
  }

  const startOnMount = useEffectEvent(startVerification);
  useEffect(() => startOnMount(), []);

  if (task.error) {
    return (
      <Screen
        isScrollable
        header={header}
        footer={<Button title={t('retry')} onPress={startVerification} />}>
        <StateView
          tone="danger"
          icon="alert-circle-outline"
          title={t('delivery:verificationFailed')}
          message={task.errorText}
        />
      </Screen>
    );
  }
  const progress = task.progress ?? {
    completedCount: 0,
    totalCount: photos.length,
  };
  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <Button
          variant="secondary"
          title={t('cancel')}
          onPress={() => onCancel()}
        />
      }>
      <StateView
        icon="shield-checkmark-outline"
        title={t('check.progress')}
        message={t('progressCount', progress)}>
        <ProgressBar
          label={t('check.progress')}
          segments={[{count: progress.completedCount, color: 'accent'}]}
          totalCount={progress.totalCount}
        />
      </StateView>
    </Screen>
  );
}

/** Verifies the photos, shows the check, and then offers the exported media. */
export function DeliveryScreen({route, navigation}) {
  const {t} = useTranslation('delivery');
  const projectData = useSelector(state =>
    selectProjectData(state, route.params.projectId),
  );
  const isLicenseActive = useSelector(selectIsLicenseActive);
  const [isVerified, setIsVerified] = useState(false);
  const [files, setFiles] = useState(null);
  const header = (
    <Header title={t('title')} subtitle={projectData.project.name} />
  );

  if (!isLicenseActive) {
    return (
      <Screen isScrollable header={header}>
        <StateView
          icon="disc-outline"
          title={t('locked.title')}
          message={t('locked.message')}
        />
        <LicenseLock title={t('title')} />
      </Screen>
    );
  }
  if (projectData.items.every(item => item.photos.length === 0)) {
    return (
      <Screen isScrollable header={header}>
        <StateView
          icon="disc-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      </Screen>
    );
  }
  if (!isVerified) {
    return (
      <PhotoVerification
        header={header}
        projectData={projectData}
        onVerified={() => setIsVerified(true)}
        onCancel={navigation.goBack}
      />
    );
  }
  if (!files) {
    return (
      <DeliveryCheck
        header={header}
        projectData={projectData}
        onExported={setFiles}
      />
    );
  }
  return (
    <ExportedFilesView
      header={header}
      files={files}
      title={t('ready.title')}
      message={t(files.length === 1 ? 'ready.oneMedium' : 'ready.severalMedia')}
      onDone={navigation.goBack}
    />
  );
}
