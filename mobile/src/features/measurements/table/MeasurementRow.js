import {
  evaluatePoint,
  formatDifference,
  formatStandard,
  formatUnit,
  formatValue,
  getDifferenceUnit,
} from '@sokuten/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {fitTextSize} from '../../../components/fitTextSize.js';
import {Icon} from '../../../components/Icon.js';
import {JudgementBadge} from '../../../components/JudgementBadge.js';
import {Text} from '../../../components/Text.js';
import {Touchable} from '../../../components/Touchable.js';
import {createStyles, SIZES, SPACING} from '../../../theme/index.js';
import {formatCellName, getRowTitle} from '../entry/cells.js';
import {CELL_PADDINGS, NumberCell} from './NumberCell.js';
import {getExtraLineHeight, getRowHeight} from './rowHeights.js';
import {PHOTO_MARK_WIDTH, RowTitle} from './RowTitle.js';

const ACTIVE_EDGE_WIDTH = 3;
const TITLE_SIZES = ['body', 'small', 'caption'];

/** The item's standard, after the unit of its values when the standard is in another one. */
function describeItem(item, language) {
  const standard = formatStandard(item, language);
  if (standard === null) {
    return formatUnit(item.unit);
  }
  return getDifferenceUnit(item) === item.unit
    ? standard
    : `${formatUnit(item.unit)} · ${standard}`;
}

/**
 * One point of one item. `activeField` names the cell that the keypad edits.
 * With `hasHeading` the title gets a line of its own above the values.
 */
export const MeasurementRow = memo(function MeasurementRow({
  item,
  point,
  photoStatus,
  mode,
  layout,
  hasHeading = false,
  activeField = null,
  onSelectCell,
  onOpenMenu,
}) {
  const {t, i18n} = useTranslation('measurements');
  const styles = useStyles();
  const {difference, judgement} = evaluatePoint(item, point);
  const title = getRowTitle(mode, {item, point});
  const ids = {itemId: item.id, pointId: point.id};
  const isPhotographed = photoStatus === 'current';
  const titleWidth =
    layout.widths.title - (isPhotographed ? PHOTO_MARK_WIDTH : 0);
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

  return (
    <View
      role="row"
      aria-label={title}
      style={[
        styles.row,
        activeField && styles.activeRow,
        {height: getRowHeight({hasHeading, photoStatus})},
      ]}>
      {activeField !== null && <View style={styles.activeEdge} />}
      {hasHeading && (
        <RowTitle
          title={title}
          isPhotographed={isPhotographed}
          size="small"
          numberOfLines={1}
          style={[extraLineStyle, styles.heading]}
        />
      )}
      <View style={styles.cells}>
        <Touchable
          label={t('point.actions', {name: title})}
          aria-valuetext={isPhotographed ? t('photoStatus.current') : undefined}
          style={[styles.title, {paddingLeft: layout.gutter}]}
          onPress={() => onOpenMenu(ids)}>
          {!hasHeading && (
            <RowTitle
              title={title}
              isPhotographed={isPhotographed}
              size={fitTextSize(title, titleWidth, TITLE_SIZES)}
              numberOfLines={mode === 'station' ? 1 : 2}
            />
          )}
          {mode === 'station' && (
            <Text size="caption" color="textMuted">
              {describeItem(item, i18n.language)}
            </Text>
          )}
        </Touchable>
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
          <Text isBold size="caption" color="warning">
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
  heading: {paddingTop: SPACING.xs},
  cells: {flex: 1, flexDirection: 'row'},
  title: {flex: 1, justifyContent: 'center'},
  result: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: CELL_PADDINGS.result,
  },
  badge: {maxWidth: '100%'},
  note: {flexDirection: 'row', gap: SPACING.xs},
}));
