import {
  ACCEPTABLE_DELIVERY_PROBLEMS,
  DELIVERY_PROBLEMS,
  summarizeForbiddenCharacters,
} from '@sokuten/core';

// A longer list is collapsed, so that it does not hide the problems below it.
const COLLAPSED_PHOTO_COUNT = 3;

function createHeadingRow(problem, entries, includedEntrySet) {
  const acceptedCount = entries.filter(entry =>
    includedEntrySet.has(entry),
  ).length;
  return {
    type: 'problem',
    id: 'heading',
    problem,
    acceptedCount,
    excludedCount: entries.length - acceptedCount,
    canAccept:
      ACCEPTABLE_DELIVERY_PROBLEMS.includes(problem) &&
      entries.some(entry => !entry.hasSubstitute),
  };
}

function listCharacterRows(entries) {
  return summarizeForbiddenCharacters(entries).map(summary => ({
    type: 'character',
    id: summary.character,
    summary,
  }));
}

function listPhotoRows({problem, entries, isExpanded}) {
  const shownEntries = isExpanded
    ? entries
    : entries.slice(0, COLLAPSED_PHOTO_COUNT);
  const rows = shownEntries.map(({photo, hasSubstitute}) => ({
    type: 'photo',
    id: photo.id,
    problem,
    photo,
    hasSubstitute,
  }));
  if (shownEntries.length < entries.length) {
    rows.push({
      type: 'expand',
      id: 'expand',
      problem,
      photoCount: entries.length,
    });
  }
  return rows;
}

/** Marks `rows` as the segments of one card. */
function createCard(cardId, rows) {
  return rows.map((row, index) => ({
    ...row,
    key: `${cardId}/${row.id}`,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

/** The rows of the delivery check: a card for each problem found, then one of the replacements in use. */
export function listCheckRows({
  entries,
  includedEntries,
  replacements,
  expandedProblems,
}) {
  const includedEntrySet = new Set(includedEntries);

  const problemRows = DELIVERY_PROBLEMS.flatMap(problem => {
    const problemEntries = entries.filter(entry =>
      entry.problems.includes(problem),
    );
    if (problemEntries.length === 0) {
      return [];
    }
    const heading = createHeadingRow(problem, problemEntries, includedEntrySet);
    const rows =
      problem === 'forbiddenCharacters'
        ? listCharacterRows(problemEntries)
        : listPhotoRows({
            problem,
            entries: problemEntries,
            isExpanded: expandedProblems.includes(problem),
          });
    return createCard(problem, [heading, ...rows]);
  });

  const replacementRows = Object.entries(replacements).map(
    ([character, replacement]) => ({
      type: 'replacement',
      id: character,
      character,
      replacement,
    }),
  );
  return [...problemRows, ...createCard('replacements', replacementRows)];
}
