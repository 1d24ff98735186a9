import Papa from 'papaparse';

import {sortBySortOrder} from '../../common/index.js';
import {evaluatePoint} from '../../measurement/index.js';
import {listItemsByWorkType} from '../listItemsByWorkType.js';
import {escapeSpreadsheetText} from './escapeSpreadsheetText.js';

// Without it, Japanese Excel reads the file as CP932.
const BYTE_ORDER_MARK = '\uFEFF';

const CSV_TEXTS = {
  en: {
    header: [
      'project',
      'work type',
      'item',
      'point',
      'unit',
      'standard min',
      'standard max',
      'design',
      'actual',
      'difference',
      'judgement',
    ],
    judgements: {pass: 'pass', fail: 'fail', pending: 'pending'},
  },
  ja: {
    header: [
      '工事名',
      '工種',
      '測定項目',
      '測点',
      '単位',
      '規格値下限',
      '規格値上限',
      '設計値',
      '実測値',
      '差',
      '判定',
    ],
    judgements: {pass: '合格', fail: '不合格', pending: '未判定'},
  },
};

/**
 * Returns the CSV text, with its BOM, of one row per point of `items`. Every
 * number is in the item's `unit`, unquoted and with an ASCII minus.
 */
export function formatMeasurementCsv({
  project,
  workTypes,
  items,
  language = 'en',
}) {
  const {header, judgements} = CSV_TEXTS[language];

  const rows = listItemsByWorkType({workTypes, items}).flatMap(
    ({workType, item}) => {
      const names = [project.name, workType.name, item.name].map(
        escapeSpreadsheetText,
      );
      return sortBySortOrder(item.points).map(point => {
        const {difference, judgement} = evaluatePoint(item, point);
        return [
          ...names,
          escapeSpreadsheetText(point.label),
          item.unit,
          item.standardMin,
          item.standardMax,
          point.designValue,
          point.actualValue,
          difference,
          judgements[judgement],
        ];
      });
    },
  );

  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows]);
}
