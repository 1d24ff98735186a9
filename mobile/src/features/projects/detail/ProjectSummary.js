import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Notice} from '../../../components/Notice.js';
import {StatTiles} from '../../../components/StatTiles.js';
import {selectProjectProgress} from '../../../store/projects/progressSelectors.js';
import {SPACING} from '../../../theme/index.js';
import {UnrecordedPhotosNotice} from './UnrecordedPhotosNotice.js';

/** The project's counts. Each opens what is left to do. */
export function ProjectSummary({projectId}) {
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  const progress = useSelector(state =>
    selectProjectProgress(state, projectId),
  );
  const openTodo = filter => navigation.navigate('Todo', {projectId, filter});
  const formatRemaining = count =>
    count > 0 ? t('tiles.remaining', {count}) : null;

  const tiles = [
    {
      title: t('tiles.points'),
      value: progress.pointCount,
      note: formatRemaining(progress.pointCount - progress.measuredCount),
      onPress: () => openTodo('unmeasured'),
    },
    {
      title: t('tiles.passed'),
      value: progress.passedCount,
      color: progress.passedCount > 0 ? 'success' : 'text',
      onPress: () => navigation.navigate('Report', {projectId}),
    },
    {
      title: t('tiles.failed'),
      value: progress.failedCount,
      color: progress.failedCount > 0 ? 'danger' : 'text',
      onPress: () => openTodo('failed'),
    },
    {
      title: t('tiles.photos'),
      value: progress.photoCount,
      note: formatRemaining(progress.unphotographedCount),
      onPress: () => openTodo('unphotographed'),
    },
  ];

  return (
    <View style={styles.summary}>
      <StatTiles tiles={tiles} />
      {progress.outdatedCount > 0 && (
        <Notice
          tone="warning"
          title={t('outdated.title')}
          message={t('outdated.message', {count: progress.outdatedCount})}
          action={{
            title: t('show'),
            onPress: () => openTodo('outdated'),
          }}
        />
      )}
      <UnrecordedPhotosNotice projectId={projectId} />
    </View>
  );
}

const styles = StyleSheet.create({summary: {gap: SPACING.sm}});
