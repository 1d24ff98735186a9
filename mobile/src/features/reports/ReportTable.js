import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, useWindowDimensions, View} from 'react-native';

import {CardSegment} from '../../components/CardSegment.js';
import {JudgementBadge} from '../../components/JudgementBadge.js';
import {Text} from '../../components/Text.js';
import {Touchable} from '../../components/Touchable.js';
import {createStyles, SIZES, SPACING} from '../../theme/index.js';
import {layoutTable, TABLE_MARGIN} from './tableLayout.js';
import {TableRowLayout} from './TableRowLayout.js';
import {buildTableRows, getColumnUnits} from './tableRows.js';

function ColumnTitle({column, unit}) {
  const {t} = useTranslation('reports');
  return (
    <>
      <Text isBold size="caption" color="textMuted">
        {t(`columns.${column}`)}
      </Text>
      {Boolean(unit) && (
        <Text size="caption" color="textMuted">
          {unit}
        </Text>
      )}
    </>
  );
}

function HeaderRow({item, layout}) {
  const styles = useStyles();
  const units = getColumnUnits(item);
  return (
    <View style={styles.stickyHeader}>
      <CardSegment isFirst style={[styles.segment, styles.headerSegment]}>
        <TableRowLayout
          layout={layout}
          style={styles.headerRow}
          label={<ColumnTitle column="point" />}
          design={<ColumnTitle column="design" unit={units.design} />}
          actual={<ColumnTitle column="actual" unit={units.actual} />}
          difference={
            <ColumnTitle column="difference" unit={units.difference} />
          }
          result={<ColumnTitle column="result" />}
        />
      </CardSegment>
    </View>
  );
}

/** The scrolling form: `header`, a row for each point under sticky column titles, then `footer`. */
export function ReportTable({report, header, footer, onPressPoint}) {
  const {t} = useTranslation('reports');
  const styles = useStyles();
  const rows = useMemo(() => buildTableRows(report, t), [report, t]);
  const {width: windowWidth} = useWindowDimensions();
  const layout = useMemo(
    () => layoutTable({rows, windowWidth, t}),
    [rows, windowWidth, t],
  );

  function renderRow({item: row, index}) {
    return (
      <CardSegment isLast={index === rows.length - 1} style={styles.segment}>
        <Touchable
          label={t('rowLabel', row)}
          onPress={() => onPressPoint(row.point)}>
          <TableRowLayout
            layout={layout}
            label={<Text isBold>{row.label}</Text>}
            design={<Text color="textSecondary">{row.design}</Text>}
            actual={<Text isBold>{row.actual}</Text>}
            difference={
              <Text isBold color={row.judgement === 'fail' ? 'danger' : 'text'}>
                {row.difference}
              </Text>
            }
            result={<JudgementBadge item={report.item} point={row.point} />}
          />
        </Touchable>
      </CardSegment>
    );
  }

  return (
    <SectionList
      stickySectionHeadersEnabled
      sections={[{data: rows}]}
      keyExtractor={row => row.point.id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderSectionHeader={() => (
        <HeaderRow item={report.item} layout={layout} />
      )}
      renderItem={renderRow}
    />
  );
}

const useStyles = createStyles(colors => ({
  content: {paddingHorizontal: TABLE_MARGIN, paddingTop: SPACING.xs},
  footer: {marginTop: SPACING.md},
  // Hides the rows that scroll behind the rounded corners.
  stickyHeader: {backgroundColor: colors.background},
  headerSegment: {backgroundColor: colors.surfaceRaised},
  segment: {paddingHorizontal: 0},
  headerRow: {minHeight: SIZES.chip, paddingVertical: SPACING.xs},
}));
