import dayjs from 'dayjs';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

const BYTES_PER_UNIT = 1000;
const BYTE_UNITS = ['KB', 'MB', 'GB'];

function roundToTenth(number) {
  return Number(number.toFixed(1));
}

function formatByteCount(byteCount) {
  let size = byteCount / BYTES_PER_UNIT;
  let unitIndex = 0;
  while (
    roundToTenth(size) >= BYTES_PER_UNIT &&
    unitIndex < BYTE_UNITS.length - 1
  ) {
    size /= BYTES_PER_UNIT;
    unitIndex += 1;
  }
  return `${roundToTenth(size)} ${BYTE_UNITS[unitIndex]}`;
}

/** Formatters for dates, in the app's language and the phone's time zone, and for file sizes. */
export function useFormatters() {
  const {t} = useTranslation();

  return useMemo(() => {
    const formatDate = date => dayjs(date).format(t('dateFormats.date'));
    const formatDateTime = date =>
      dayjs(date).format(t('dateFormats.dateTime'));

    /** The shortest unambiguous form: '10:42', 'yesterday', '18 Dec' or '18 Dec 2025'. */
    function formatRecentDate(date) {
      const day = dayjs(date);
      const today = dayjs();
      if (day.isSame(today, 'day')) {
        return day.format('HH:mm');
      }
      if (day.isSame(today.subtract(1, 'day'), 'day')) {
        return t('yesterday');
      }
      return day.isSame(today, 'year')
        ? day.format(t('dateFormats.monthAndDay'))
        : formatDate(day);
    }

    return {formatByteCount, formatDate, formatDateTime, formatRecentDate};
  }, [t]);
}
