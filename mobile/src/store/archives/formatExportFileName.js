import {formatLocalDate, sanitizeFileName} from '@sokuten/core';

/** Names an exported file after today's date: `Road Repair PHOTO 2027-01-08 (1-2).zip`. */
export function formatExportFileName({
  name,
  suffix,
  extension,
  partNumber = 1,
  partCount = 1,
}) {
  const words = [
    sanitizeFileName(name),
    suffix,
    formatLocalDate(new Date()),
    partCount > 1 && `(${partNumber}-${partCount})`,
  ];
  return `${words.filter(Boolean).join(' ')}.${extension}`;
}
