import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Badge} from '../../../components/Badge.js';
import {CardSegment} from '../../../components/CardSegment.js';
import {ChipGroup} from '../../../components/ChipGroup.js';
import {Header} from '../../../components/Header.js';
import {JudgementBadge} from '../../../components/JudgementBadge.js';
import {ListRow} from '../../../components/ListRow.js';
import {Screen} from '../../../components/Screen.js';
import {StateView} from '../../../components/StateView.js';
import {Text} from '../../../components/Text.js';
import {selectTodoGroups} from '../../../store/points/pointSelectors.js';
import {selectProjectProgress} from '../../../store/projects/progressSelectors.js';
import {selectProject} from '../../../store/projects/projectSelectors.js';
import {SPACING} from '../../../theme/index.js';
import {describePoint} from '../points/describePoint.js';

function GroupTitle({workType, item}) {
  return (
    <View accessible role="heading" style={styles.groupTitle}>
      <Text size="caption" color="textMuted" numberOfLines={1}>
        {workType.name}
      </Text>
      <Text isBold numberOfLines={2}>
        {item.name}
      </Text>
    </View>
  );
}

/** The project's points that still need work. Each row opens its sheet at that point. */
export function TodoScreen({navigation, route}) {
  const {projectId, filter} = route.params;
  const {t} = useTranslation('measurements');
  const project = useSelector(state => selectProject(state, projectId));
  const progress = useSelector(state =>
    selectProjectProgress(state, projectId),
  );
  const groups = useSelector(state =>
    selectTodoGroups(state, projectId, filter),
  );
  const countsByFilter = {
    unmeasured: progress.pointCount - progress.measuredCount,
    unphotographed: progress.unphotographedCount,
    failed: progress.failedCount,
    outdated: progress.outdatedCount,
  };

  function renderEntry({item: {item, point}, index, section}) {
    return (
      <CardSegment
        isFirst={index === 0}
        isLast={index === section.data.length - 1}>
        <ListRow
          isBold
          hasChevron
          title={point.label}
          subtitle={describePoint(t, item, point)}
          label={`${item.name} · ${point.label}`}
          trailing={
            filter === 'outdated' ? (
              <Badge tone="warning" title={t('todo.retake')} />
            ) : (
              <JudgementBadge item={item} point={point} />
            )
          }
          onPress={() =>
            navigation.navigate('Sheet', {itemId: item.id, pointId: point.id})
          }
        />
      </CardSegment>
    );
  }

  return (
    <Screen header={<Header title={t('todo.title')} subtitle={project.name} />}>
      <ChipGroup
        label={t('todo.title')}
        options={Object.entries(countsByFilter).map(([value, count]) => ({
          value,
          title: `${t(`todo.filters.${value}`)} ${count}`,
        }))}
        value={filter}
        style={styles.filters}
        onChange={value => navigation.setParams({filter: value})}
      />
      <SectionList
        key={filter}
        sections={groups.map(({workType, item, entries}) => ({
          key: item.id,
          workType,
          item,
          data: entries,
        }))}
        keyExtractor={entry => entry.point.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        renderSectionHeader={({section}) => (
          <GroupTitle workType={section.workType} item={section.item} />
        )}
        renderItem={renderEntry}
        ListEmptyComponent={
          <StateView
            icon="checkmark-done"
            tone="success"
            title={t(`todo.emptyTitles.${filter}`)}
            message={t('todo.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: SPACING.lg},
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  groupTitle: {
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
