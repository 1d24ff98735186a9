import {listAlbumEntries} from '@sokuten/core';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '../../components/Button.js';
import {CardSegment} from '../../components/CardSegment.js';
import {ChoiceRow} from '../../components/ChoiceRow.js';
import {ExportedFilesView} from '../../components/ExportedFilesView.js';
import {Header} from '../../components/Header.js';
import {LicenseLock} from '../../components/LicenseLock.js';
import {Notice} from '../../components/Notice.js';
import {PhotoThumbnail} from '../../components/PhotoThumbnail.js';
import {ProgressDialog} from '../../components/ProgressDialog.js';
import {Screen} from '../../components/Screen.js';
import {SectionLabel} from '../../components/SectionLabel.js';
import {StateView} from '../../components/StateView.js';
import {useTask} from '../../hooks/useTask.js';
import {selectIsLicenseActive} from '../../store/license/licenseSelectors.js';
import {selectLedgerEntries} from '../../store/photos/ledgerSelectors.js';
import {
  countAlbumFiles,
  writeAlbumFiles,
} from '../../store/photos/writeAlbumFiles.js';
import {selectProjectData} from '../../store/projects/projectSelectors.js';
import {SPACING} from '../../theme/index.js';
import {AlbumPreview} from './album/AlbumPreview.js';

function AlbumList({albums, workTypeId, onSelect}) {
  const {t} = useTranslation('ledger');
  const selectedAlbum = albums.find(({workType}) => workType.id === workTypeId);

  function renderAlbum({item: {workType, entries}, index}) {
    const counts = [
      t('photoCount', {count: entries.length}),
      t('album.fileCount', {count: countAlbumFiles(entries.length)}),
    ];
    return (
      <CardSegment isFirst={index === 0} isLast={index === albums.length - 1}>
        <ChoiceRow
          isBold
          role="radio"
          title={workType.name}
          subtitle={counts.join(' · ')}
          trailing={<PhotoThumbnail photo={entries[0].photo} />}
          isChecked={workType.id === workTypeId}
          onPress={() => onSelect(workType.id)}
        />
      </CardSegment>
    );
  }

  return (
    <FlatList
      data={albums}
      keyExtractor={album => album.workType.id}
      renderItem={renderAlbum}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          <AlbumPreview entries={selectedAlbum.entries} />
          <SectionLabel title={t('album.workType')} style={styles.label} />
        </>
      }
    />
  );
}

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
      {task.error && <Notice tone="danger" title={task.errorText} />}
      <Button
        icon="document-text-outline"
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
  const isLicenseActive = useSelector(selectIsLicenseActive);
  const albums = useMemo(() => listAlbumEntries(projectData), [projectData]);
  const header = (
    <Header title={t('album.title')} subtitle={projectData.project.name} />
  );

  if (!isLicenseActive) {
    return (
      <Screen isScrollable header={header}>
        <StateView
          icon="book-outline"
          title={t('album.lockedTitle')}
          message={t('album.lockedMessage')}
        />
        <LicenseLock title={t('album.title')} />
      </Screen>
    );
  }
  if (albums.length === 0) {
    return (
      <Screen isScrollable header={header}>
        <StateView
          icon="book-outline"
          title={t('empty.all.title')}
          message={t('album.emptyMessage')}
        />
      </Screen>
    );
  }
  return <AlbumForm header={header} projectId={projectId} albums={albums} />;
}

const styles = StyleSheet.create({
  list: {padding: SPACING.lg, paddingTop: SPACING.xs},
  label: {marginTop: SPACING.sm},
});
