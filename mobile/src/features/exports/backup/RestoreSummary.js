import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {IconCircle} from '../../../components/IconCircle.js';
import {Notice} from '../../../components/Notice.js';
import {StatTiles} from '../../../components/StatTiles.js';
import {Text} from '../../../components/Text.js';
import {selectProject} from '../../../store/projects/projectSelectors.js';
import {SPACING} from '../../../theme/index.js';
import {Section} from '../Section.js';

function getOutcome({missingPartNumbers, hasChanges}) {
  if (missingPartNumbers.length > 0) {
    return {
      titleKey: 'restore.partlyRestored',
      icon: 'warning-outline',
      tone: 'warning',
    };
  }
  return {
    titleKey: hasChanges ? 'restore.restored' : 'restore.unchanged',
    icon: 'checkmark',
    tone: 'success',
  };
}

/** What a restore did to one project. `summary` comes from `summarizeRestoredParts`. */
export function RestoreSummary({summary}) {
  const {t} = useTranslation('exports');
  const {
    projectId,
    addedCounts,
    alteredPhotoCount,
    hasChanges,
    missingPartNumbers,
    partCount,
    differences,
  } = summary;
  const project = useSelector(state => selectProject(state, projectId));
  const {titleKey, icon, tone} = getOutcome(summary);

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <IconCircle isLarge icon={icon} tone={tone} />
        <Text role="heading" isBold size="title" align="center">
          {t(titleKey)}
        </Text>
        <Text color="textMuted" align="center">
          {project.name}
        </Text>
      </View>
      {missingPartNumbers.length > 0 && (
        <Notice
          tone="warning"
          title={t('restore.missingParts', {
            count: missingPartNumbers.length,
            partNumbers: missingPartNumbers.join(t('restore.partSeparator')),
            partCount,
          })}
          message={t('restore.missingPartsMessage')}
        />
      )}
      {alteredPhotoCount > 0 && (
        <Notice
          tone="warning"
          title={t('contents.altered', {count: alteredPhotoCount})}
          message={t('restore.alteredMessage')}
        />
      )}
      {hasChanges && (
        <Section title={t('restore.added')}>
          <StatTiles
            tiles={[
              {title: t('restore.addedItems'), value: addedCounts.items},
              {title: t('contents.points'), value: addedCounts.points},
              {title: t('contents.photos'), value: addedCounts.photos},
            ]}
          />
        </Section>
      )}
      {differences.length > 0 && (
        <Notice
          title={t('restore.differences', {count: differences.length})}
          message={t('restore.differencesMessage')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.md, paddingBottom: SPACING.md},
  heading: {alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg},
});
