import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {
  LEDGER_FILTERS,
  listDistinctEntries,
  selectLedgerSections,
} from '../../../store/photos/ledgerSelectors.js';

/**
 * Locates `photoId` among the ledger's photos under `filter`. `showPrevious` and
 * `showNext` are undefined at the ends, and `entry` once the photo is deleted.
 */
export function usePhotoPager({projectId, photoId, filter = 'all'}) {
  const navigation = useNavigation();
  const sections = useSelector(state => selectLedgerSections(state, projectId));

  return useMemo(() => {
    const isCurrent = entry => entry.photo.id === photoId;
    // The open photo stays when a repair takes it out of the filter.
    const entries = listDistinctEntries(
      sections.flatMap(section => section.groups),
      entry => LEDGER_FILTERS[filter](entry) || isCurrent(entry),
    );
    const index = entries.findIndex(isCurrent);
    const createHandler = entry =>
      entry && (() => navigation.setParams({photoId: entry.photo.id}));
    return {
      entry: entries[index],
      index,
      photoCount: entries.length,
      showPrevious: createHandler(entries[index - 1]),
      showNext: createHandler(entries[index + 1]),
    };
  }, [sections, photoId, filter, navigation]);
}
