import {fitText} from '../print/fitText.js';
import {renderPrintDocument} from '../print/renderPrintDocument.js';
import {renderTemplate} from '../print/renderTemplate.js';
import {REPORT_TEXTS} from '../reportTexts.js';
import {splitIntoChunks} from '../splitIntoChunks.js';
import {formatSnapshotRow} from './formatSnapshotRow.js';
import {isEntryOutdated} from './listAlbumEntries.js';
import {
  COVER_TEMPLATE,
  PHOTO_ALBUM_STYLES,
  PHOTO_PAGE_TEMPLATE,
} from './photoAlbumTemplate.js';

export const PHOTOS_PER_ALBUM_PAGE = 3;

/** How many half-width characters fit on one line. */
const CAPACITY = {header: 76, caption: 24};

/** `takenAt` carries the camera's offset, so its date part is the date on site. */
function getCaptureDate(photo) {
  return photo.takenAt.split('T')[0];
}

function formatPeriod(entries, texts) {
  const dates = entries.map(entry => getCaptureDate(entry.photo)).sort();
  return [...new Set([dates.at(0), dates.at(-1)])].join(texts.rangeSeparator);
}

/** The values are those on the photo's board, so that caption and photo never disagree. */
function buildEntryView({item, point, photo, imageUri}, texts) {
  const row = photo.blackboardSnapshot.rows.find(
    ({pointId}) => pointId === point?.id,
  );
  return {
    imageUri,
    item: fitText(item.name, CAPACITY.caption),
    point: fitText(point?.label ?? texts.overview, CAPACITY.caption),
    date: getCaptureDate(photo),
    values: row ? formatSnapshotRow(row) : null,
    sketchId: item.sketchId,
    isAltered: photo.tamperState === 'altered',
    isOutdated: isEntryOutdated({point, photo}),
  };
}

/**
 * Renders the album of one work type as HTML for A4 portrait: a cover, then three
 * photos a page. `entries` are those of `listAlbumEntries`, each with an `imageUri`
 * or null. A split album passes `volume`, `{number, count}`, and `firstPhotoNumber`.
 */
export function renderPhotoAlbum({
  project,
  workType,
  entries,
  language,
  sketchGraphics = {},
  firstPhotoNumber = 1,
  volume = null,
  screenMarkup,
}) {
  const texts = REPORT_TEXTS[language];
  const cover = renderTemplate(COVER_TEMPLATE, {
    texts,
    project,
    workType,
    period: formatPeriod(entries, texts),
    photoCount: entries.length,
    volume,
  });

  const entryViews = entries.map((entry, index) => ({
    ...buildEntryView(entry, texts),
    photoNumber: firstPhotoNumber + index,
  }));
  const entryViewsByPage = splitIntoChunks(entryViews, PHOTOS_PER_ALBUM_PAGE);
  const photoPages = entryViewsByPage.map((pageEntries, pageIndex) =>
    renderTemplate(PHOTO_PAGE_TEMPLATE, {
      texts,
      project: fitText(project.name, CAPACITY.header),
      workType: fitText(workType.name, CAPACITY.caption),
      entries: pageEntries,
      pageNumber: pageIndex + 1,
      pageCount: entryViewsByPage.length,
    }),
  );

  return renderPrintDocument({
    title: `${project.name} ${workType.name} ${texts.albumTitle}`,
    language,
    orientation: 'portrait',
    styles: PHOTO_ALBUM_STYLES,
    pages: [cover, ...photoPages],
    sketchGraphics,
    screenMarkup,
  });
}
