import dayjs from 'dayjs';

/** Formats `date` as ISO 8601 with the local offset: `2027-01-08T08:30:00+09:00`. */
export function formatLocalTimestamp(date) {
  return dayjs(date).format();
}

/** Formats the local calendar date of `date` as `2027-01-08`. */
export function formatLocalDate(date) {
  return dayjs(date).format('YYYY-MM-DD');
}
