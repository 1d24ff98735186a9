import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';

import {useBackButton} from '../../../hooks/useBackButton.js';

/** The ledger's selection mode. Its functions take ledger entries. */
export function usePhotoSelection() {
  // Null outside selection mode.
  const [photoIds, setPhotoIds] = useState(null);
  const isFocused = useIsFocused();
  useBackButton(() => setPhotoIds(null), isFocused && photoIds !== null);

  return useMemo(() => {
    const isSelected = entry => photoIds?.has(entry.photo.id) ?? false;

    /** Selects `entries`, or deselects them when all are selected. */
    function toggleEntries(entries) {
      const nextIds = new Set(photoIds);
      const areAllSelected = entries.every(isSelected);
      for (const {photo} of entries) {
        if (areAllSelected) {
          nextIds.delete(photo.id);
        } else {
          nextIds.add(photo.id);
        }
      }
      setPhotoIds(nextIds);
    }

    return {
      isActive: photoIds !== null,
      isSelected,
      toggleEntries,
      startSelection: () => setPhotoIds(new Set()),
      endSelection: () => setPhotoIds(null),
    };
  }, [photoIds]);
}
