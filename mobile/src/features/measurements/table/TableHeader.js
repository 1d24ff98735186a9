import {formatUnit, getDifferenceUnit} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {estimateTextWidth} from '../../../components/fitTextSize.js';
import {Text} from '../../../components/Text.js';
import {createStyles, SIZES, SPACING} from '../../../theme/index.js';
import {CELL_PADDINGS} from './columnLayout.js';

/** The column titles. With `item`, the table lists that item's points, and the titles carry its units. */
export function TableHeader({layout, item}) {
  const {t} = useTranslation('measurements');
  const styles = useStyles();
  const units = item
    ? {
        designValue: item.unit,
        actualValue: item.unit,
        difference: getDifferenceUnit(item),
      }
    : {};
  const title = t(item ? 'columns.point' : 'columns.item');
  const canFitTitle =
    estimateTextWidth(title, 'caption') <= layout.widths.title;

  return (
    <View aria-hidden style={[styles.header, {paddingLeft: layout.gutter}]}>
      <Text
        isBold
        size="caption"
        color="textMuted"
        numberOfLines={1}
        style={styles.title}>
        {canFitTitle && title}
      </Text>
      {Object.entries(CELL_PADDINGS).map(([column, paddingRight]) => (
        <View
          key={column}
          style={[styles.column, {width: layout.widths[column], paddingRight}]}>
          <Text
            isBold
            size="caption"
            color="textMuted"
            align="right"
            numberOfLines={1}>
            {t(`columns.${column}`)}
          </Text>
          {column in units && (
            <Text
              size="caption"
              color="textMuted"
              align="right"
              style={styles.unit}>
              {formatUnit(units[column])}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    flexDirection: 'row',
    paddingVertical: SPACING.xs,
    borderBottomWidth: SIZES.border,
    borderColor: colors.border,
  },
  title: {flex: 1},
  column: {flexShrink: 1},
  unit: {marginTop: -SPACING.xs},
}));
