import {buildBlackboardSnapshot} from '@sokuten/core';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useBlackboardFont} from '../../hooks/useBlackboardFont.js';
import {useBlackboardSubject} from '../../hooks/useBlackboardSubject.js';
import {useLocalDate} from '../../hooks/useLocalDate.js';
import {
  selectItem,
  selectItems,
} from '../../store/projects/projectSelectors.js';

/** Prefers the point entered last, then a measured one, so that previews have values to show. */
function selectSamplePoint(state, {itemId, workTypeId}) {
  const items = itemId
    ? [selectItem(state, itemId)]
    : selectItems(state, workTypeId);
  const points = items.flatMap(item => item.points);
  const lastEnteredIds = items.map(item => item.lastEntry?.pointId);
  return (
    points.find(point => lastEnteredIds.includes(point.id)) ??
    points.find(point => point.actualValue !== null) ??
    points[0]
  );
}

/**
 * Extends `useBlackboardSubject(target)` for drawing any template with the target's
 * values. Once `isReady`, `buildContext(template)` returns the argument of `layoutBlackboard`.
 */
export function usePreview(target) {
  const {t, i18n} = useTranslation('blackboards');
  const {language} = i18n;
  const date = useLocalDate();
  const {font, hasFontFailed, reloadFont} = useBlackboardFont();
  const samplePoint = useSelector(state => selectSamplePoint(state, target));
  const subject = useBlackboardSubject({
    ...target,
    pointId: target.pointId ?? samplePoint?.id,
    stationLabel: target.stationLabel ?? samplePoint?.label,
  });
  const {project, workType, owner, entries, sketchGraphic} = subject;
  const texts = owner.blackboardTexts;
  const isStation = subject.stationRowCount !== null;

  const buildContext = useCallback(
    template => ({
      font,
      template,
      snapshot: buildBlackboardSnapshot({
        project,
        workType,
        entries,
        template,
        texts,
        language,
      }),
      date,
      language,
      sketchGraphic,
    }),
    [font, project, workType, entries, texts, date, language, sketchGraphic],
  );

  return {
    ...subject,
    target,
    isStation,
    subtitle: `${workType.name} · ${isStation ? t('station.subtitle') : owner.name}`,
    isReady: font !== null && entries.length > 0,
    hasFontFailed,
    reloadFont,
    buildContext,
  };
}
