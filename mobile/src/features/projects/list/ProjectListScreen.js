import {normalizeLabel} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {BoardIllustration} from '../../../components/BoardIllustration.js';
import {Button} from '../../../components/Button.js';
import {Glow} from '../../../components/Glow.js';
import {ProgressDialog} from '../../../components/ProgressDialog.js';
import {Screen} from '../../../components/Screen.js';
import {SearchField} from '../../../components/SearchField.js';
import {StateView} from '../../../components/StateView.js';
import {
  selectLastEnteredItem,
  selectProjectsByUpdate,
} from '../../../store/projects/projectListSelectors.js';
import {SPACING} from '../../../theme/index.js';
import {useDeletion} from '../useDeletion.js';
import {ContinueCard} from './ContinueCard.js';
import {ListTitle} from './ListTitle.js';
import {ProjectCard} from './ProjectCard.js';
import {RecoveryOffer} from './RecoveryOffer.js';
import {useRecoverableProjects} from './useRecoverableProjects.js';

const MIN_PROJECT_COUNT_FOR_SEARCH = 6;

function searchProjects(projects, query) {
  return projects.filter(({name, contractNo, contractor}) =>
    normalizeLabel([name, contractNo, contractor].join(' ')).includes(
      normalizeLabel(query),
    ),
  );
}

export function ProjectListScreen({navigation}) {
  const {t} = useTranslation('projects');
  const projects = useSelector(selectProjectsByUpdate, shallowEqual);
  const lastEnteredItem = useSelector(selectLastEnteredItem);
  const [query, setQuery] = useState('');
  const {confirmDeletion, isDeleting, progress} = useDeletion();
  const recoveryFiles = useRecoverableProjects({isPaused: isDeleting});
  const hasSearch = projects.length >= MIN_PROJECT_COUNT_FOR_SEARCH;

  const listHeader = (
    <>
      {recoveryFiles.map(file => (
        <RecoveryOffer key={file.projectData.project.id} recoveryFile={file} />
      ))}
      {lastEnteredItem && <ContinueCard item={lastEnteredItem} />}
      {hasSearch && (
        <SearchField
          label={t('list.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
    </>
  );

  const emptyState = hasSearch ? (
    <StateView
      icon="search"
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
    />
  ) : (
    <StateView
      illustration={<BoardIllustration />}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    />
  );

  return (
    <Screen
      background={projects.length === 0 && <Glow />}
      header={<ListTitle />}
      footer={
        <Button
          icon="add"
          title={t('projectForm.newTitle')}
          onPress={() => navigation.navigate('ProjectForm', {})}
        />
      }>
      <FlatList
        data={hasSearch ? searchProjects(projects, query) : projects}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={listHeader}
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          <Button
            variant="link"
            icon="download-outline"
            title={t('list.restore')}
            onPress={() => navigation.navigate('Restore')}
          />
        }
        renderItem={({item: project}) => (
          <ProjectCard project={project} confirmDeletion={confirmDeletion} />
        )}
      />
      {isDeleting && (
        <ProgressDialog title={t('deletion.progress')} progress={progress} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg},
  listHeader: {gap: SPACING.md, paddingTop: SPACING.xs},
});
