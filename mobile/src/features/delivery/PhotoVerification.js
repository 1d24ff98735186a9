import {listPhotos} from '@sokuten/core';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../components/Button.js';
import {ProgressBar} from '../../components/ProgressBar.js';
import {Screen} from '../../components/Screen.js';
import {StateView} from '../../components/StateView.js';
import {useKeepAwake} from '../../hooks/useKeepAwake.js';
import {useTask} from '../../hooks/useTask.js';
import {verifyPhotos} from '../../store/photos/verifyPhotos.js';

/** Runs the tamper check on every photo as soon as it is shown. Leaving the screen cancels it. */
export function PhotoVerification({header, projectData, onVerified, onCancel}) {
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

  const startVerificationOnMount = useEffectEvent(startVerification);
  useEffect(() => startVerificationOnMount(), []);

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
