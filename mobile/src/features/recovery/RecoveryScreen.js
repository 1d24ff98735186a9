import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '../../components/Button.js';
import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {Screen} from '../../components/Screen.js';
import {StateView} from '../../components/StateView.js';
import {useDialogs} from '../../hooks/useDialogs.js';
import {useTask} from '../../hooks/useTask.js';
import {selectStorageStatus} from '../../store/persistence/storageStatusSlice.js';
import {rebuildStore} from '../../store/recovery/rebuildStore.js';

/** Shown after a failed read. It has no Retry: on iOS a second read looks like an empty store. */
export function RecoveryScreen() {
  const {t} = useTranslation('recovery');
  const dispatch = useDispatch();
  const {confirm} = useDialogs();
  const task = useTask();
  const {isVersionUnsupported} = useSelector(selectStorageStatus);

  async function restoreProjects() {
    const isConfirmed = await confirm({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmTitle: t('confirm'),
    });
    if (isConfirmed) {
      await task.run(() => dispatch(rebuildStore(t('fallbackProjectName'))));
    }
  }

  if (isVersionUnsupported) {
    return (
      <Screen isScrollable>
        <StateView
          icon="arrow-up-circle-outline"
          title={t('updateTitle')}
          message={t('updateMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      footer={
        <Button
          variant="secondary"
          title={t('restore')}
          isBusy={task.isRunning}
          onPress={restoreProjects}
        />
      }>
      <StateView
        icon="shield-half-outline"
        tone="warning"
        title={t('title')}
        message={t('message')}>
        <ListCard>
          <ListRow
            isBold
            icon="refresh"
            title={t('restartTitle')}
            subtitle={t('restartMessage')}
          />
          <ListRow
            isBold
            icon="archive-outline"
            title={t('restoreTitle')}
            subtitle={t('restoreMessage')}
          />
        </ListCard>
      </StateView>
    </Screen>
  );
}
