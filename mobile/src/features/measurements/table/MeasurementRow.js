import {evaluatePoint, formatDifference, formatValue} from '@sokuten/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '../../../components/Icon.js';
import {JudgementBadge} from '../../../components/JudgementBadge.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {createStyles, SIZES, SPACING} from '../../../theme/index.js';
import {formatCellName} from '../entry/cells.js';
import {CELL_PADDINGS} from './columnLayout.js';
import {NumberCell} from './NumberCell.js';
import {getExtraLineHeight} from './rowLayout.js';
import {RowTitle} from './RowTitle.js';

const ACTIVE_EDGE_WIDTH = 3;
// A heading's touch target continues into the empty title column below it.
const HEADING_HIT_SLOP = {bottom: SIZES.control};

/**
 * One point of one item. `activeField` names the cell that the keypad edits.
 * With `hasHeading` the title gets a line of its own above the values.
 */
export const MeasurementRow = memo(function MeasurementRow({
  item,
  point,
  title,
  titleSize,
  subtitle,
  photoStatus,
  layout,
  height,
  hasHeading,
  activeField,
  onSelectCell,
  onOpenMenu,
}) {
  const {t} = useTranslation('measurements');
  const styles = useStyles();
  const {difference, judgement} = evaluatePoint(item, point);
  const ids = {itemId: item.id, pointId: point.id};
  const isPhotographed = photoStatus === 'current';
  const extraLineStyle = {
    height: getExtraLineHeight(),
    paddingHorizontal: layout.gutter,
  };

  const getValueProps = field => ({
    layout,
    column: field,
    text: formatValue(point[field]),
    label: formatCellName(t, title, field),
    isActive: field === activeField,
    'aria-selected': field === activeField,
    onPress: () => onSelectCell({...ids, field}),
  });

  const titles = (
    <RowTitle
      title={title}
      subtitle={subtitle}
      isPhotographed={isPhotographed}
      size={titleSize}
    />
  );
  const menuButtonProps = {
    label: t('point.actions', {name: title}),
    'aria-valuetext': isPhotographed ? t('photoStatus.current') : undefined,
    onPress: () => onOpenMenu(ids),
  };

  return (
    <View
      role="row"
      aria-label={title}
      style={[styles.row, activeField && styles.activeRow, {height}]}>
      {activeField !== null && <View style={styles.activeEdge} />}
      {hasHeading && (
        <Touchable
          style={[styles.heading, extraLineStyle]}
          hitSlop={HEADING_HIT_SLOP}
          {...menuButtonProps}>
          {titles}
        </Touchable>
      )}
      <View style={styles.cells}>
        {!hasHeading && (
          <Touchable
            style={[styles.title, {paddingLeft: layout.gutter}]}
            {...menuButtonProps}>
            {titles}
          </Touchable>
        )}
        <NumberCell color="textSecondary" {...getValueProps('designValue')} />
        <NumberCell isBold color="text" {...getValueProps('actualValue')} />
        {difference === null ? (
          <View style={{width: layout.widths.difference}} />
        ) : (
          <NumberCell
            isBold
            layout={layout}
            column="difference"
            text={formatDifference(item, difference)}
            color={judgement === 'fail' ? 'danger' : 'text'}
          />
        )}
        <View style={[styles.result, {width: layout.widths.result}]}>
          <JudgementBadge item={item} point={point} style={styles.badge} />
        </View>
      </View>
      {photoStatus === 'outdated' && (
        <View style={[styles.note, extraLineStyle]}>
          <Icon name="warning" size="small" color="warning" />
          <Text
            isBold
            size="caption"
            numberOfLines={1}
            style={styles.noteTitle}>
            {title}
          </Text>
          <Text isBold size="caption" color="warning" style={styles.noteText}>
            {t('photoStatus.outdated')}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(colors => ({
  row: {borderBottomWidth: SIZES.border, borderColor: colors.border},
  activeRow: {backgroundColor: colors.surfaceSelected},
  activeEdge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: ACTIVE_EDGE_WIDTH,
    backgroundColor: colors.accent,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  cells: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  title: {flex: 1, justifyContent: 'center'},
  result: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: CELL_PADDINGS.result,
  },
  badge: {maxWidth: '100%'},
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  noteTitle: {flexShrink: 1},
  noteText: {flexShrink: 0},
}));
