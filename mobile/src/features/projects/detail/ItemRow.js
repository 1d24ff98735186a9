import {useNavigation} from '@react-navigation/native';
import {formatStandard} from '@sokuten/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Badge} from '../../../components/Badge.js';
import {IconButton} from '../../../components/IconButton.js';
import {SketchView} from '../../../components/SketchView.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {getItemProgress} from '../../../store/projects/progressSelectors.js';
import {selectPhotosByPointId} from '../../../store/projects/projectSelectors.js';
import {scaleSize, SPACING} from '../../../theme/index.js';
import {MeasuredBar} from '../MeasuredBar.js';

const SKETCH_WIDTH = scaleSize(64);

export const ItemRow = memo(function ItemRow({item, onOpenMenu}) {
  const {t, i18n} = useTranslation('projects');
  const navigation = useNavigation();
  const progress = useSelector(state =>
    getItemProgress(item, selectPhotosByPointId(state, item.workTypeId)),
  );
  const {pointCount, measuredCount, failedCount} = progress;
  const standard = formatStandard(item, i18n.language);
  const standardText = standard ?? t('detail.noStandard');
  const hint = [
    standardText,
    t('measuredCount', {measuredCount, count: pointCount}),
    t('failedCount', {count: failedCount}),
  ].join(', ');

  return (
    <View style={styles.row}>
      <Touchable
        label={item.name}
        accessibilityHint={hint}
        style={styles.content}
        onPress={() => navigation.navigate('Sheet', {itemId: item.id})}
        onLongPress={() => onOpenMenu(item)}>
        <SketchView sketchId={item.sketchId} width={SKETCH_WIDTH} />
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <Text isBold numberOfLines={2} style={styles.texts}>
              {item.name}
            </Text>
            {failedCount > 0 && <Badge tone="danger" title={failedCount} />}
          </View>
          <View style={styles.standardLine}>
            <Text size="small" color={standard ? 'textMuted' : 'warning'}>
              {standardText}
            </Text>
            <Text size="small" color="textMuted">
              {pointCount > 0
                ? `${measuredCount}/${pointCount}`
                : t('noPoints')}
            </Text>
          </View>
          <MeasuredBar progress={progress} />
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        color="textMuted"
        label={t('actionsFor', {name: item.name})}
        onPress={() => onOpenMenu(item)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.lg},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: {flex: 1},
  nameLine: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  standardLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
});
