import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';

import {SIZES} from '../../../theme/index.js';
import {
  calculateColumnLayout,
  getDifferenceSample,
  getValueSample,
} from './columnLayout.js';

/** The column layout for `entries`. It keeps its identity until a longer value needs more room. */
export function useColumnLayout(entries) {
  const width = Math.min(useWindowDimensions().width, SIZES.maxContentWidth);
  const valueSample = getValueSample(entries);
  const differenceSample = getDifferenceSample([
    ...new Set(entries.map(entry => entry.item)),
  ]);
  return useMemo(
    () => calculateColumnLayout({width, valueSample, differenceSample}),
    [width, valueSample, differenceSample],
  );
}
