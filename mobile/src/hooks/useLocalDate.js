import {formatLocalDate} from '@sokuten/core';
import {useEffect, useState} from 'react';

// Polling also follows a changed clock or time zone, which a timer set for midnight would miss.
const POLL_INTERVAL_MS = 1000;

function getLocalDate() {
  return formatLocalDate(new Date());
}

/** Today's date as `2027-01-08`. The component renders again only when it changes. */
export function useLocalDate() {
  const [date, setDate] = useState(getLocalDate);

  useEffect(() => {
    const intervalId = setInterval(() => {
      if (getLocalDate() !== date) {
        setDate(getLocalDate());
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [date]);

  return date;
}
