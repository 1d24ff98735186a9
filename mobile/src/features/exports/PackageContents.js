import {useIsFocused} from '@react-navigation/native';
import {listPhotos} from '@sokuten/core';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {StatTiles} from '../../components/StatTiles.js';
import {useErrorHandler} from '../../hooks/useErrorHandler.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useServices} from '../../hooks/useServices.js';
import {
  countPoints,
  readFileSizes,
} from '../../store/archives/packageContents.js';

// Typical compressed sizes of project.json and the CSV.
const BASE_BYTE_COUNT = 1_000;
const BYTES_PER_POINT = 50;

/** The approximate size of the project's package, or null until its files have been measured. */
function usePackageByteCount(projectData) {
  const services = useServices();
  const {reportError} = useErrorHandler();
  const isFocused = useIsFocused();
  const [byteCount, setByteCount] = useState(null);

  useEffect(() => {
    // Reading thousands of sizes under another screen would slow its keypad.
    if (!isFocused) {
      return undefined;
    }
    const controller = new AbortController();
    const recordByteCount =
      BASE_BYTE_COUNT + countPoints(projectData) * BYTES_PER_POINT;
    readFileSizes(services, projectData, controller.signal)
      .then(sizes =>
        [...sizes.values()].reduce((sum, size) => sum + size, recordByteCount),
      )
      .then(setByteCount, reportError);
    return () => controller.abort();
  }, [isFocused, projectData, reportError, services]);

  return byteCount;
}

export function PackageContents({projectData}) {
  const {t} = useTranslation('exports');
  const {formatByteCount} = useFormatters();
  const byteCount = usePackageByteCount(projectData);
  const photos = listPhotos(projectData);
  const tiles = [
    {title: t('contents.photos'), value: photos.length},
    {title: t('contents.points'), value: countPoints(projectData)},
    {
      title: t('contents.size'),
      value: byteCount === null ? '…' : formatByteCount(byteCount),
    },
  ];
  return <StatTiles tiles={tiles} />;
}
