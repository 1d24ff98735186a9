import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {BoardIllustration} from '../../../components/BoardIllustration.js';
import {Button} from '../../../components/Button.js';
import {CardSegment} from '../../../components/CardSegment.js';
import {ProgressDialog} from '../../../components/ProgressDialog.js';
import {ProjectHeader} from '../../../components/ProjectHeader.js';
import {Screen} from '../../../components/Screen.js';
import {StateView} from '../../../components/StateView.js';
import {selectProjectSections} from '../../../store/projects/projectSelectors.js';
import {SPACING} from '../../../theme/index.js';
import {useDeletion} from '../useDeletion.js';
import {ItemRow} from './ItemRow.js';
import {ProjectFields} from './ProjectFields.js';
import {ProjectSummary} from './ProjectSummary.js';
import {UnrecordedPhotosNotice} from './UnrecordedPhotosNotice.js';
import {useItemMenu} from './useItemMenu.js';
import {useWorkTypeMenu} from './useWorkTypeMenu.js';
import {WorkTypeHeading} from './WorkTypeHeading.js';

/** The Measure tab: the project's work types with their items. */
export function ProjectScreen({navigation, route}) {
  const {projectId} = route.params;
  const {t} = useTranslation('projects');
  const sections = useSelector(state =>
    selectProjectSections(state, projectId),
  );
  const {confirmDeletion, isDeleting, progress} = useDeletion();
  const openWorkTypeMenu = useWorkTypeMenu(confirmDeletion);
  const openItemMenu = useItemMenu(confirmDeletion);
  const isEmpty = sections.length === 0;

  const editAction = {
    icon: 'create-outline',
    label: t('projectForm.editTitle'),
    onPress: () => navigation.navigate('ProjectForm', {projectId}),
  };

  const addWorkTypeButton = (
    <Button
      variant={isEmpty ? 'primary' : 'secondary'}
      icon="add"
      title={t('workTypeForm.newTitle')}
      onPress={() => navigation.navigate('WorkTypeForm', {projectId})}
    />
  );

  const renderHeading = ({section}) => (
    <WorkTypeHeading
      workType={section.workType}
      hasItems={section.data.length > 0}
      onOpenMenu={openWorkTypeMenu}
    />
  );

  const renderItem = ({item, index}) => (
    <CardSegment isFirst={index === 0}>
      <ItemRow item={item} onOpenMenu={openItemMenu} />
    </CardSegment>
  );

  const renderAddItemRow = ({section: {workType, data: items}}) => (
    <CardSegment isLast isFirst={items.length === 0}>
      <Button
        variant="link"
        icon="add"
        title={t('itemForm.newTitle')}
        onPress={() =>
          navigation.navigate('ItemForm', {workTypeId: workType.id})
        }
      />
    </CardSegment>
  );

  return (
    <Screen
      isScrollable={isEmpty}
      header={<ProjectHeader projectId={projectId} action={editAction} />}
      footer={isEmpty && addWorkTypeButton}>
      {isEmpty ? (
        <>
          <UnrecordedPhotosNotice projectId={projectId} />
          <StateView
            illustration={<BoardIllustration />}
            title={t('detail.emptyTitle')}
            message={t('detail.emptyMessage')}
          />
        </>
      ) : (
        <SectionList
          sections={sections.map(({workType, items}) => ({
            key: workType.id,
            workType,
            data: items,
          }))}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={styles.list}
          ListHeaderComponent={<ProjectSummary projectId={projectId} />}
          ListFooterComponent={
            <View style={styles.listFooter}>
              {addWorkTypeButton}
              <ProjectFields projectId={projectId} />
            </View>
          }
          renderSectionHeader={renderHeading}
          renderItem={renderItem}
          renderSectionFooter={renderAddItemRow}
        />
      )}
      {isDeleting && (
        <ProgressDialog title={t('deletion.progress')} progress={progress} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {padding: SPACING.lg, paddingTop: SPACING.xs},
  listFooter: {gap: SPACING.sm, paddingTop: SPACING.lg},
});
