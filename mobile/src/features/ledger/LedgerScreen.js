import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Button} from '../../components/Button.js';
import {ButtonRow} from '../../components/ButtonRow.js';
import {ChipGroup} from '../../components/ChipGroup.js';
import {Header} from '../../components/Header.js';
import {ProgressDialog} from '../../components/ProgressDialog.js';
import {ProjectHeader} from '../../components/ProjectHeader.js';
import {Screen} from '../../components/Screen.js';
import {StateView} from '../../components/StateView.js';
import {
  selectLedgerCounts,
  selectLedgerEntries,
  selectLedgerSections,
} from '../../store/photos/ledgerSelectors.js';
import {SPACING} from '../../theme/index.js';
import {LedgerGrid} from './grid/LedgerGrid.js';
import {useLedgerGrid} from './grid/useLedgerGrid.js';
import {usePhotoSelection} from './grid/usePhotoSelection.js';
import {LedgerMenu} from './LedgerMenu.js';
import {usePhotoDeletion} from './usePhotoDeletion.js';

const MIN_WIDTH_FOR_FULL_TITLES = 360;

function FilterChips({counts, filter, onChange}) {
  const {t} = useTranslation('ledger');
  const {width} = useWindowDimensions();
  const context = width < MIN_WIDTH_FOR_FULL_TITLES ? 'narrow' : undefined;
  const options = Object.entries(counts).map(([value, count]) => ({
    value,
    title: `${t(`filters.${value}`, {context})} ${count}`,
  }));
  return (
    <ChipGroup
      isScrollable
      label={t('filterLabel')}
      options={options}
      value={filter}
      style={styles.filters}
      onChange={onChange}
    />
  );
}

function SelectionHeader({selection, entries, selectedCount}) {
  const {t} = useTranslation('ledger');
  const areAllSelected = selectedCount === entries.length;
  return (
    <Header
      title={t('selection.title', {count: selectedCount})}
      subtitle={t('selection.hint')}
      action={{
        icon: areAllSelected
          ? 'checkmark-done-circle'
          : 'checkmark-done-circle-outline',
        label: t(areAllSelected ? 'selection.clear' : 'selection.selectAll'),
        onPress: () => selection.toggleEntries(entries),
      }}
      onBack={selection.endSelection}
    />
  );
}

function SelectionActions({isDisabled, onExport, onDelete}) {
  const {t} = useTranslation('ledger');
  return (
    <ButtonRow>
      <Button
        icon="share-outline"
        title={t('selection.export')}
        isDisabled={isDisabled}
        onPress={onExport}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        title={t('delete')}
        isDisabled={isDisabled}
        onPress={onDelete}
      />
    </ButtonRow>
  );
}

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
    return deletion.confirmAndDelete({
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

function EmptyLedger({projectId, navigation}) {
  const {t} = useTranslation('ledger');
  return (
    <Screen isScrollable header={<ProjectHeader projectId={projectId} />}>
      <StateView
        icon="images-outline"
        title={t('empty.all.title')}
        message={t('empty.all.message')}
        action={{
          title: t('empty.all.action'),
          onPress: () => navigation.navigate('Measure', {projectId}),
        }}
      />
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
        <EmptyLedger projectId={projectId} navigation={navigation} />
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
  filters: {flex: 1},
});
