import {evaluatePoint, formatDifference} from '@sokuten/core';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge.js';
import {
  JUDGEMENT_TONES,
  JudgementBadge,
} from '../../components/JudgementBadge.js';

function findWorstRow(rows) {
  const findRow = judgement =>
    rows.find(row => evaluatePoint(row, row).judgement === judgement);
  return findRow('fail') ?? findRow('pending') ?? rows[0];
}

/** The worst result among a snapshot's `rows`. With `hasDifference`, a single judged row also shows its difference. */
export function ResultBadge({rows, hasDifference = false}) {
  const {t} = useTranslation('measurements');
  const row = findWorstRow(rows);
  if (row.pointId === null) {
    return null;
  }
  const {difference, judgement} = evaluatePoint(row, row);
  if (!hasDifference || rows.length > 1 || judgement === 'pending') {
    return <JudgementBadge item={row} point={row} />;
  }
  const title = `${t(`judgement.${judgement}`)} ${formatDifference(row, difference)}`;
  return <Badge tone={JUDGEMENT_TONES[judgement]} title={title} />;
}
