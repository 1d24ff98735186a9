import {
  buildBlackboardSnapshot,
  layoutBlackboard,
  listManualFields,
} from '@sokuten/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useBlackboardFont} from './useBlackboardFont.js';
import {useBlackboardSubject} from './useBlackboardSubject.js';
import {useLocalDate} from './useLocalDate.js';

const NO_CHARACTERS = [];

function applyDraftPoint(entries, draftPoint) {
  return entries.map(entry =>
    draftPoint && entry.point?.id === draftPoint.id
      ? {...entry, point: draftPoint}
      : entry,
  );
}

/**
 * The live board of `{itemId, pointId}` or `{workTypeId, stationLabel}`.
 * `draftPoint` stands in for the stored point of the same id while its value is
 * typed. `displayList` is null until the font and the sketch are loaded, and for
 * a work type without items.
 */
export function useBlackboard({draftPoint = null, ...target}) {
  const {language} = useTranslation().i18n;
  const date = useLocalDate();
  const {font, hasFontFailed, reloadFont} = useBlackboardFont();
  const subject = useBlackboardSubject(target);
  const {project, workType, entries, template, sketchGraphic} = subject;
  const texts = subject.owner.blackboardTexts;

  const snapshot = useMemo(() => {
    if (entries.length === 0) {
      return null;
    }
    return buildBlackboardSnapshot({
      project,
      workType,
      entries: applyDraftPoint(entries, draftPoint),
      template,
      texts,
      language,
    });
  }, [project, workType, entries, draftPoint, template, texts, language]);

  const displayList = useMemo(() => {
    const isLoaded = font && snapshot && sketchGraphic !== undefined;
    return isLoaded
      ? layoutBlackboard({
          font,
          template,
          snapshot,
          date,
          language,
          sketchGraphic,
        })
      : null;
  }, [font, template, snapshot, date, language, sketchGraphic]);

  const manualFields = listManualFields({
    project,
    workType,
    template,
    texts,
    language,
  });

  /** Stores only changed texts, so that an untouched field keeps following its default. */
  function setManualTexts(textsByKey) {
    const changedEntries = manualFields
      .filter(
        ({key, text}) => key in textsByKey && (textsByKey[key] ?? '') !== text,
      )
      .map(({key}) => [key, textsByKey[key] ?? '']);
    subject.updateOwner({
      blackboardTexts: {...texts, ...Object.fromEntries(changedEntries)},
    });
  }

  return {
    displayList,
    snapshot,
    template,
    manualFields,
    setManualTexts,
    unsupportedCharacters: displayList?.unsupportedCharacters ?? NO_CHARACTERS,
    minimumWidthPx: displayList?.minimumWidthPx ?? 0,
    isCustomTemplateLocked: subject.isCustomTemplateLocked,
    hasFontFailed,
    reloadFont,
  };
}
