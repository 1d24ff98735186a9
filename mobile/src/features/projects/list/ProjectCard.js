import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Badge} from '../../../components/Badge.js';
import {Card} from '../../../components/Card.js';
import {IconButton} from '../../../components/IconButton.js';
import {PhotoThumbnail} from '../../../components/PhotoThumbnail.js';
import {SketchView} from '../../../components/SketchView.js';
import {Text} from '../../../components/Text.js';
import {useFormatters} from '../../../hooks/useFormatters.js';
import {selectProjectProgress} from '../../../store/projects/progressSelectors.js';
import {selectCoverPhoto} from '../../../store/projects/projectListSelectors.js';
import {
  selectProjectItems,
  selectWorkTypes,
} from '../../../store/projects/projectSelectors.js';
import {scaleSize, SPACING} from '../../../theme/index.js';
import {MeasuredBar} from '../MeasuredBar.js';
import {useProjectMenu} from './useProjectMenu.js';

const COVER_WIDTH = scaleSize(80);

function ProjectCover({projectId}) {
  const photo = useSelector(state => selectCoverPhoto(state, projectId));
  const sketchId = useSelector(
    state => selectProjectItems(state, projectId)[0]?.sketchId ?? null,
  );
  return photo ? (
    <PhotoThumbnail photo={photo} width={COVER_WIDTH} />
  ) : (
    <SketchView sketchId={sketchId} width={COVER_WIDTH} />
  );
}

/** Returns the Badge props of the most urgent status, or null when none applies. */
function getStatusBadge(t, progress) {
  const {pointCount, passedCount, failedCount} = progress;
  const {outdatedCount, unphotographedCount} = progress;
  if (failedCount > 0) {
    return {tone: 'danger', title: t('failedCount', {count: failedCount})};
  }
  if (outdatedCount > 0) {
    return {tone: 'warning', title: t('list.toRetake', {count: outdatedCount})};
  }
  if (pointCount === 0 || passedCount < pointCount) {
    return null;
  }
  if (unphotographedCount > 0) {
    return {
      tone: 'info',
      icon: 'camera',
      title: t('list.toPhotograph', {count: unphotographedCount}),
    };
  }
  return {tone: 'success', title: t('list.complete')};
}

export function ProjectCard({project, confirmDeletion}) {
  const {id: projectId, name} = project;
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  const {formatRecentDate} = useFormatters();
  const openMenu = useProjectMenu(project, confirmDeletion);
  const workTypeCount = useSelector(
    state => selectWorkTypes(state, projectId).length,
  );
  const progress = useSelector(state =>
    selectProjectProgress(state, projectId),
  );
  const {measuredCount, pointCount} = progress;
  const badge = getStatusBadge(t, progress);
  const summary = t('list.summary', {
    count: workTypeCount,
    date: formatRecentDate(progress.updatedAt),
  });
  const progressText =
    pointCount > 0
      ? t('measuredCount', {measuredCount, count: pointCount})
      : t('noPoints');

  return (
    <View>
      <Card
        label={name}
        accessibilityHint={[summary, progressText, badge?.title].join(', ')}
        style={styles.card}
        onPress={() => navigation.navigate('Project', {projectId})}
        onLongPress={openMenu}>
        <View style={styles.heading}>
          <ProjectCover projectId={projectId} />
          <View style={styles.texts}>
            <Text isBold size="large" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text size="small" color="textMuted">
              {summary}
            </Text>
          </View>
        </View>
        <MeasuredBar progress={progress} />
        <View style={styles.status}>
          <Text size="small" color="textMuted">
            {progressText}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
      </Card>
      <IconButton
        icon="ellipsis-vertical"
        color="textMuted"
        label={t('actionsFor', {name})}
        style={styles.menuButton}
        onPress={openMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, paddingBottom: SPACING.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
  name: {marginRight: SPACING.xl},
  status: {
    minHeight: SPACING.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  menuButton: {position: 'absolute', top: SPACING.xs, right: 0},
});
