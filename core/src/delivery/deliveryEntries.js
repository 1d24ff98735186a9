import {indexById} from '../common/collections.js';
import {formatUnit} from '../measurement/index.js';
import {getDeliveryFields} from '../photo/index.js';
import {
  groupPhotosByItem,
  isPhotoOutdated,
  listOutdatedRows,
} from '../project/index.js';
import {
  fitsDeliveryField,
  normalizeDeliveryText,
  truncateDeliveryText,
} from './deliveryText.js';

/** What a client would reject, most serious first. */
export const DELIVERY_PROBLEMS = [
  'fileMissing',
  'altered',
  'forbiddenCharacters',
  'standardSize',
  'outdated',
];

/** The problems that a client can agree to. They leave the package valid. */
export const ACCEPTABLE_DELIVERY_PROBLEMS = ['standardSize', 'outdated'];

const DEFAULT_SKETCH_TITLE = '略図';

function formatMeasurement({name, designValue, actualValue, unit}) {
  const words = [name];
  if (designValue !== null) {
    words.push(`設計値${designValue}${formatUnit(unit)}`);
  }
  if (actualValue !== null) {
    words.push(`実測値${actualValue}${formatUnit(unit)}`);
  }
  return words.join(' ');
}

/** 種別 and 細別 are not on the board, so a later correction of the work type applies. */
function collectTexts(fields, workType) {
  return {
    constructionType: fields.constructionType,
    middleClassification:
      workType.middleClassification ?? fields.middleClassification,
    smallClassification:
      workType.smallClassification ?? fields.smallClassification,
    shootingSpot: fields.shootingSpot,
    title: fields.title,
    controlValues: fields.measurements.map(formatMeasurement).join('、'),
    contractorRemarks: fields.contractorRemarks,
  };
}

/** Normalizes and shortens `sourceText`, applying the user's `replacements` of forbidden characters. */
function convertText(sourceText, replacements) {
  let result = normalizeDeliveryText(sourceText);
  if (result.unsupportedCharacters.length > 0) {
    const characters = Array.from(
      result.text,
      character => replacements[character] ?? character,
    );
    result = normalizeDeliveryText(characters.join(''));
  }
  const isTruncated = !fitsDeliveryField(result.text);
  return {
    text: isTruncated ? truncateDeliveryText(result.text) : result.text,
    unsupportedCharacters: result.unsupportedCharacters,
    isTruncated,
  };
}

/** Lists each photo once, by capture time, with its work type and the sketch ids of its items. */
function listPhotosByCaptureTime(projectData) {
  const sourcesByPhotoId = new Map();
  for (const {workType, item, entries} of groupPhotosByItem(projectData)) {
    for (const {photo} of entries) {
      const source = sourcesByPhotoId.get(photo.id) ?? {
        photo,
        workType,
        sketchIds: new Set(),
        captureTimeMs: Date.parse(photo.takenAt),
      };
      source.sketchIds.add(item.sketchId);
      sourcesByPhotoId.set(photo.id, source);
    }
  }
  return [...sourcesByPhotoId.values()].sort(
    (left, right) => left.captureTimeMs - right.captureTimeMs,
  );
}

function listProblems({photo, forbiddenCharacters}, pointsById) {
  const hasProblem = {
    fileMissing: photo.isFileMissing,
    altered: !photo.isFileMissing && photo.tamperState === 'altered',
    forbiddenCharacters: forbiddenCharacters.length > 0,
    standardSize: photo.mode === 'standard',
    outdated: isPhotoOutdated(photo, pointsById),
  };
  return DELIVERY_PROBLEMS.filter(problem => hasProblem[problem]);
}

function createEntry({photo, workType, sketches}, getConvertedText) {
  const fields = getDeliveryFields(photo);
  const forbiddenCharacters = [];
  let isTruncated = false;

  function convertField(fieldName, sourceText) {
    const result = getConvertedText(sourceText);
    for (const character of result.unsupportedCharacters) {
      forbiddenCharacters.push({character, fieldName, text: sourceText});
    }
    isTruncated ||= result.isTruncated;
    return result.text;
  }

  const texts = collectTexts(fields, workType);
  for (const [fieldName, text] of Object.entries(texts)) {
    fields[fieldName] = text ? convertField(fieldName, text) : null;
  }
  const references = sketches.map(sketch => ({
    sketch,
    title: convertField('sketchTitle', sketch.title || DEFAULT_SKETCH_TITLE),
  }));
  return {photo, fields, references, forbiddenCharacters, isTruncated};
}

/**
 * Returns the entry's `{problems, hasSubstitute}`, given the points that have a photo
 * without a problem. A station photo stops being outdated once its changed rows are
 * retaken, because its other points have no other photo.
 */
function evaluateRetakes({photo, problems}, coveredPointIds, pointsById) {
  if (problems.length === 0 || photo.pointIds.length === 0) {
    return {problems, hasSubstitute: false};
  }
  if (photo.pointIds.every(id => coveredPointIds.has(id))) {
    return {problems, hasSubstitute: true};
  }
  const needsRetake = listOutdatedRows(photo, pointsById).some(
    row => !coveredPointIds.has(row.pointId),
  );
  return {
    problems: needsRetake
      ? problems
      : problems.filter(problem => problem !== 'outdated'),
    hasSubstitute: false,
  };
}

/**
 * Prepares and checks every photo of a project for delivery, in date order:
 * `[{photo, fields, references, problems, forbiddenCharacters, isTruncated, hasSubstitute}]`.
 * `fields` holds the texts as PHOTO.XML will, and `references` the sketches.
 * The check trusts each record's `tamperState`, so verify the files first.
 */
export function listDeliveryEntries(projectData) {
  const {project, items} = projectData;
  const pointsById = indexById(items.flatMap(item => item.points));
  const sketchesById = indexById(projectData.sketches);
  const replacements = project.deliveryReplacements ?? {};

  // Work types, labels and sketch titles repeat over thousands of photos.
  const resultsByText = new Map();
  function getConvertedText(text) {
    if (!resultsByText.has(text)) {
      resultsByText.set(text, convertText(text, replacements));
    }
    return resultsByText.get(text);
  }

  const entries = listPhotosByCaptureTime(projectData).map(source => {
    const sketches = [...source.sketchIds]
      .filter(sketchId => sketchesById.has(sketchId))
      .map(sketchId => sketchesById.get(sketchId));
    const entry = createEntry({...source, sketches}, getConvertedText);
    return {...entry, problems: listProblems(entry, pointsById)};
  });
  const coveredPointIds = new Set(
    entries
      .filter(entry => entry.problems.length === 0)
      .flatMap(entry => entry.photo.pointIds),
  );
  return entries.map(entry => ({
    ...entry,
    ...evaluateRetakes(entry, coveredPointIds, pointsById),
  }));
}

/**
 * Keeps the entries whose problems are all among `acceptedProblems` and acceptable.
 * Accepting a problem does not bring back a photo that has been retaken.
 */
export function filterDeliverableEntries(entries, acceptedProblems = []) {
  const isAccepted = problem =>
    acceptedProblems.includes(problem) &&
    ACCEPTABLE_DELIVERY_PROBLEMS.includes(problem);
  return entries.filter(
    entry => !entry.hasSubstitute && entry.problems.every(isAccepted),
  );
}
