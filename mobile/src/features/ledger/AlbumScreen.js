import {listAlbumEntries} from '@sokuten/core';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '../../components/Button.js';
import {ExportedFilesView} from '../../components/ExportedFilesView.js';
import {Header} from '../../components/Header.js';
import {LicenseGate} from '../../components/LicenseGate.js';
import {Notice} from '../../components/Notice.js';
import {ProgressDialog} from '../../components/ProgressDialog.js';
import {Screen} from '../../components/Screen.js';
import {StartMeasuringScreen} from '../../components/StartMeasuringScreen.js';
import {useTask} from '../../hooks/useTask.js';
import {selectLedgerEntries} from '../../store/photos/ledgerSelectors.js';
import {writeAlbumFiles} from '../../store/photos/writeAlbumFiles.js';
import {selectProjectData} from '../../store/projects/projectSelectors.js';
import {AlbumList} from './album/AlbumList.js';

function AlbumWarning({projectId, workTypeId}) {
  const {t} = useTranslation('ledger');
  const entries = useSelector(state =>
    selectLedgerEntries(state, projectId, 'attention'),
  );
  const printedEntries = entries.filter(
    ({item, photo}) => item.workTypeId === workTypeId && !photo.originalPhotoId,
  );
  if (printedEntries.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('album.warningTitle', {count: printedEntries.length})}
      message={t('album.warningMessage')}
    />
  );
}

function AlbumForm({header, projectId, albums}) {
  const {t, i18n} = useTranslation('ledger');
  const dispatch = useDispatch();
  const task = useTask({hasInlineError: true});
  const [workTypeId, setWorkTypeId] = useState(albums[0].workType.id);
  const [files, setFiles] = useState(null);

  async function createAlbum({onProgress, signal}) {
    const texts = {title: t('album.title'), language: i18n.language};
    setFiles(
      await dispatch(
        writeAlbumFiles({workTypeId, ...texts, onProgress, signal}),
      ),
    );
  }

  if (files) {
    return (
      <ExportedFilesView
        header={header}
        files={files}
        mimeType="application/pdf"
        title={t('album.readyTitle')}
        message={t('album.readyMessage')}
        onDone={() => setFiles(null)}>
        <AlbumWarning projectId={projectId} workTypeId={workTypeId} />
      </ExportedFilesView>
    );
  }
  const footer = (
    <>
      {task.error && <Notice tone="danger" message={task.errorText} />}
      <Button
        icon={task.error ? 'refresh' : 'document-text-outline'}
        title={t(task.error ? 'retry' : 'album.create')}
        onPress={() => task.run(createAlbum)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <AlbumList
        albums={albums}
        workTypeId={workTypeId}
        onSelect={setWorkTypeId}
      />
      {task.isRunning && (
        <ProgressDialog
          title={t(
            task.progress?.stage === 'printing'
              ? 'album.progress'
              : 'check.progress',
          )}
          message={t('exports:progress.keepOpen')}
          progress={task.progress}
          onCancel={task.cancel}
        />
      )}
    </Screen>
  );
}

export function AlbumScreen({route}) {
  const {projectId} = route.params;
  const {t} = useTranslation('ledger');
  const projectData = useSelector(state => selectProjectData(state, projectId));
  const albums = useMemo(() => listAlbumEntries(projectData), [projectData]);
  const header = (
    <Header title={t('album.title')} subtitle={projectData.project.name} />
  );

  return (
    <LicenseGate
      header={header}
      icon="book-outline"
      title={t('album.lockedTitle')}
      message={t('album.lockedMessage')}>
      {albums.length > 0 ? (
        <AlbumForm header={header} projectId={projectId} albums={albums} />
      ) : (
        <StartMeasuringScreen
          header={header}
          projectId={projectId}
          icon="book-outline"
          title={t('empty.all.title')}
          message={t('album.emptyMessage')}
        />
      )}
    </LicenseGate>
  );
}
