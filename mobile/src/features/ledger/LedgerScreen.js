import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {ProgressDialog} from '../../components/ProgressDialog.js';
import {ProjectHeader} from '../../components/ProjectHeader.js';
import {Screen} from '../../components/Screen.js';
import {StartMeasuringScreen} from '../../components/StartMeasuringScreen.js';
import {StateView} from '../../components/StateView.js';
import {
  selectLedgerCounts,
  selectLedgerEntries,
  selectLedgerSections,
} from '../../store/photos/ledgerSelectors.js';
import {SPACING} from '../../theme/index.js';
import {FilterChips} from './grid/FilterChips.js';
import {LedgerGrid} from './grid/LedgerGrid.js';
import {SelectionActions, SelectionHeader} from './grid/SelectionControls.js';
import {useLedgerGrid} from './grid/useLedgerGrid.js';
import {usePhotoSelection} from './grid/usePhotoSelection.js';
import {LedgerMenu} from './LedgerMenu.js';
import {usePhotoDeletion} from './usePhotoDeletion.js';

function Ledger({projectId, counts, deletion, navigation}) {
  const {t} = useTranslation('ledger');
  const sections = useSelector(state => selectLedgerSections(state, projectId));
  const [filter, setFilter] = useState('all');
  const selection = usePhotoSelection();
  const grid = useLedgerGrid(sections, filter);
  const listRef = useRef(null);

  const entries = useSelector(state =>
    selectLedgerEntries(state, projectId, filter),
  );
  // A photo that the filter hides is never exported or deleted unseen.
  const selectedPhotos = entries
    .filter(selection.isSelected)
    .map(entry => entry.photo);

  const openPhoto = useCallback(
    photo =>
      navigation.navigate('PhotoDetail', {
        projectId,
        photoId: photo.id,
        filter,
      }),
    [navigation, projectId, filter],
  );

  function exportSelectedPhotos() {
    const photoIds = selectedPhotos.map(photo => photo.id);
    navigation.navigate('Transfer', {projectId, photoIds});
  }

  function deleteSelectedPhotos() {
    return deletion.confirmDeletion({
      photos: selectedPhotos,
      title: t('deletion.title', {count: selectedPhotos.length}),
      onConfirm: selection.endSelection,
    });
  }

  const transferAction = {
    title: t('transfer'),
    onPress: () => navigation.navigate('Transfer', {projectId}),
  };
  const header = selection.isActive ? (
    <SelectionHeader
      selection={selection}
      entries={entries}
      selectedCount={selectedPhotos.length}
    />
  ) : (
    <ProjectHeader
      projectId={projectId}
      action={{
        icon: 'checkmark-circle-outline',
        label: t('selection.start'),
        onPress: selection.startSelection,
      }}
    />
  );
  const footer = selection.isActive && (
    <SelectionActions
      isDisabled={selectedPhotos.length === 0}
      onExport={exportSelectedPhotos}
      onDelete={deleteSelectedPhotos}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.toolbar}>
        <FilterChips counts={counts} filter={filter} onChange={setFilter} />
        <LedgerMenu
          projectId={projectId}
          rows={grid.rows}
          onScrollToRow={row =>
            listRef.current.scrollToItem({item: row, animated: false})
          }
          onCheckFailure={() => setFilter('attention')}
        />
      </View>
      {entries.length === 0 ? (
        <StateView
          tone="success"
          icon="checkmark-done"
          title={t(`empty.${filter}.title`)}
          message={t(`empty.${filter}.message`)}
        />
      ) : (
        <LedgerGrid
          key={filter}
          ref={listRef}
          grid={grid}
          selection={selection}
          headingActions={selection.isActive ? [] : [transferAction]}
          onOpenPhoto={openPhoto}
        />
      )}
    </Screen>
  );
}

export function LedgerScreen({route, navigation}) {
  const {projectId} = route.params;
  const {t} = useTranslation('ledger');
  const counts = useSelector(state => selectLedgerCounts(state, projectId));
  const deletion = usePhotoDeletion(projectId);

  return (
    <>
      {counts.all === 0 ? (
        <StartMeasuringScreen
          header={<ProjectHeader projectId={projectId} />}
          projectId={projectId}
          icon="images-outline"
          title={t('empty.all.title')}
          message={t('empty.all.message')}
        />
      ) : (
        <Ledger
          projectId={projectId}
          counts={counts}
          deletion={deletion}
          navigation={navigation}
        />
      )}
      {deletion.task.progress && (
        <ProgressDialog
          title={t('deletion.progress')}
          progress={deletion.task.progress}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', paddingRight: SPACING.xs},
});
