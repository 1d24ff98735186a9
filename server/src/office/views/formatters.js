const LOCALES = {en: 'en-GB', ja: 'ja-JP'};
const OFFICE_TIME_ZONE = 'Asia/Tokyo';
const DATE_FIELDS = {year: 'numeric', month: 'short', day: 'numeric'};
const DATE_TIME_FIELDS = {...DATE_FIELDS, hour: '2-digit', minute: '2-digit'};
const UTC_OFFSET = /[+-]\d\d:\d\d$/;
const BYTES_PER_MEGABYTE = 1_000_000;
const MINIMUM_MEGABYTES = 0.1;

function createDateFormatter(options) {
  const formats = Object.fromEntries(
    Object.entries(LOCALES).map(([language, locale]) => [
      language,
      new Intl.DateTimeFormat(locale, options),
    ]),
  );
  return (date, language) => formats[language].format(date);
}

export const formatDate = createDateFormatter({
  ...DATE_FIELDS,
  timeZone: OFFICE_TIME_ZONE,
});

export const formatDateTime = createDateFormatter({
  ...DATE_TIME_FIELDS,
  timeZone: OFFICE_TIME_ZONE,
});

const formatUtcDateTime = createDateFormatter({
  ...DATE_TIME_FIELDS,
  timeZone: 'UTC',
});

/** Formats `takenAt` as the phone's clock showed it, so that it agrees with the board in the photo. */
export function formatCaptureTime(takenAt, language) {
  return formatUtcDateTime(
    new Date(takenAt.replace(UTC_OFFSET, 'Z')),
    language,
  );
}

export function formatMegabytes(byteCount) {
  const megabytes = Math.max(byteCount / BYTES_PER_MEGABYTE, MINIMUM_MEGABYTES);
  return `${Number(megabytes.toFixed(1))} MB`;
}
