import {groupBy} from '@sokuten/core';

const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
// The long-vowel mark is dropped with the hyphens, since people type one for the other.
const IGNORED_MARKS = /[\u2010-\u2015\u2212ー・(),、-]/g;

const searchTextsBySketch = new WeakMap();

function convertToHiragana(katakana) {
  return String.fromCharCode(
    katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET,
  );
}

/** Folds width, kana type and letter case. */
function normalizeText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(KATAKANA, convertToHiragana)
    .replace(IGNORED_MARKS, '');
}

function joinTranslations(translations) {
  return normalizeText(translations.map(({en, ja}) => `${en} ${ja}`).join(' '));
}

function getSearchTexts(sketch) {
  if (!searchTextsBySketch.has(sketch)) {
    const itemNames = sketch.measuredItems.map(item => item.name);
    searchTextsBySketch.set(sketch, {
      title: joinTranslations([sketch.title]),
      all: joinTranslations([sketch.title, sketch.category, ...itemNames]),
    });
  }
  return searchTextsBySketch.get(sketch);
}

/** Returns a predicate that is true for normalized text that has every word of `query`. */
function createMatcher(query) {
  const words = normalizeText(query).split(/\s+/);
  return text => words.every(word => text.includes(word));
}

/** Keeps the order within the preferred sketches and within the others. */
export function moveToFront(sketches, isPreferred) {
  return [
    ...sketches.filter(isPreferred),
    ...sketches.filter(sketch => !isPreferred(sketch)),
  ];
}

/** Finds pack sketches in either language: matches in the title first, then in the category or a measured item. */
export function searchPackSketches(sketches, query) {
  const isMatch = createMatcher(query);
  const matches = sketches.filter(sketch =>
    isMatch(getSearchTexts(sketch).all),
  );
  return moveToFront(matches, sketch => isMatch(getSearchTexts(sketch).title));
}

export function searchUserSketches(sketches, query) {
  const isMatch = createMatcher(query);
  return sketches.filter(sketch => isMatch(normalizeText(sketch.title)));
}

/** Returns `[{id, name, sketchCount}]` in the pack's order. */
export function listCategories(sketches) {
  const groups = groupBy(sketches, sketch => sketch.categoryId);
  return [...groups].map(([id, group]) => ({
    id,
    name: group[0].category,
    sketchCount: group.length,
  }));
}
