import {useNavigation} from '@react-navigation/native';
import {listPhotos} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {IconButton} from '../../components/IconButton.js';
import {ProgressDialog} from '../../components/ProgressDialog.js';
import {showToast} from '../../components/ToastHost.js';
import {useDialogs} from '../../hooks/useDialogs.js';
import {useTask} from '../../hooks/useTask.js';
import {verifyPhotos} from '../../store/photos/verifyPhotos.js';
import {selectProjectData} from '../../store/projects/projectSelectors.js';
import {WorkTypeSheet} from './grid/WorkTypeSheet.js';
import {ReimportOverlay} from './ReimportOverlay.js';
import {useReimport} from './useReimport.js';

/** The button that opens the actions on the whole ledger, with their dialogs. */
export function LedgerMenu({projectId, rows, onScrollToRow, onCheckFailure}) {
  const {t} = useTranslation('ledger');
  const navigation = useNavigation();
  const store = useStore();
  const {showMenu} = useDialogs();
  const checkTask = useTask();
  const reimport = useReimport();
  const [workTypeRows, setWorkTypeRows] = useState(null);

  async function checkAllPhotos({onProgress, signal}) {
    const photos = listPhotos(selectProjectData(store.getState(), projectId));
    const results = await store.dispatch(
      verifyPhotos({photos, onProgress, signal}),
    );
    const failures = results.filter(result => result.tamperState !== 'ok');
    if (failures.length === 0) {
      showToast({
        tone: 'success',
        title: t('check.passed', {count: photos.length}),
      });
    } else {
      showToast({
        tone: 'warning',
        title: t('check.failed', {count: failures.length}),
      });
      onCheckFailure();
    }
  }

  function openMenu() {
    const headingRows = rows.filter(row => row.type === 'workType');
    showMenu({
      title: t('projectTabs.Ledger'),
      actions: [
        headingRows.length > 1 && {
          icon: 'list-outline',
          title: t('menu.goToWorkType'),
          onPress: () => setWorkTypeRows(headingRows),
        },
        {
          icon: 'shield-checkmark-outline',
          title: t('menu.checkAll'),
          subtitle: t('menu.checkAllHint'),
          onPress: () => checkTask.run(checkAllPhotos),
        },
        {
          icon: 'download-outline',
          title: t('reimport.title'),
          subtitle: t('reimport.hint'),
          onPress: () => reimport.reimportFiles(),
        },
        {
          icon: 'book-outline',
          title: t('album.title'),
          subtitle: t('exports:otherExports.albumHint'),
          onPress: () => navigation.navigate('Album', {projectId}),
        },
        {
          icon: 'disc-outline',
          title: t('delivery:title'),
          subtitle: t('exports:otherExports.deliveryHint'),
          onPress: () => navigation.navigate('Delivery', {projectId}),
        },
      ],
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('menu.label')}
        onPress={openMenu}
      />
      {checkTask.isRunning && (
        <ProgressDialog
          title={t('check.progress')}
          progress={checkTask.progress}
          onCancel={checkTask.cancel}
        />
      )}
      {workTypeRows && (
        <WorkTypeSheet
          rows={workTypeRows}
          onSelect={onScrollToRow}
          onClose={() => setWorkTypeRows(null)}
        />
      )}
      <ReimportOverlay
        reimport={reimport}
        onOpenPhoto={params => navigation.navigate('PhotoDetail', params)}
      />
    </>
  );
}
