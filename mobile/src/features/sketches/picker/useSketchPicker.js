import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectUser} from '../../../store/account/accountSlice.js';
import {selectUserSketches} from '../../../store/sketches/sketchesSlice.js';
import {selectSketchPack} from '../../../store/sketches/sketchPackSlice.js';
import {PACK_CATEGORIES, SAMPLE_SKETCHES} from '../packSummary.js';
import {
  listCategories,
  moveToFront,
  searchPackSketches,
  searchUserSketches,
} from '../sketchSearch.js';

// A filter is one of these two, or a category id.
export const ALL_FILTER = 'all';
export const USER_FILTER = 'user';

const COMMON_SKETCH_IDS = SAMPLE_SKETCHES.map(sketch => sketch.id);

/** A work type's items usually share a sketch, so those used before come first, and the commonest subjects next. */
function rankPackSketches(packSketches, storedSketchesById) {
  const commonFirst = moveToFront(packSketches, ({id}) =>
    COMMON_SKETCH_IDS.includes(id),
  );
  return moveToFront(commonFirst, ({id}) => id in storedSketchesById);
}

function filterSketches({
  userSketches,
  packSketches,
  storedSketchesById,
  filter,
  query,
}) {
  const userMatches = searchUserSketches(userSketches, query);
  if (filter === USER_FILTER) {
    return userMatches;
  }
  if (filter === ALL_FILTER) {
    const rankedSketches = rankPackSketches(packSketches, storedSketchesById);
    return [...userMatches, ...searchPackSketches(rankedSketches, query)];
  }
  return packSketches.filter(sketch => sketch.categoryId === filter);
}

/** The picker's search, filter and results. Without a usable pack, they come from the bundled summary. */
export function useSketchPicker() {
  const isSignedIn = useSelector(state => selectUser(state) !== null);
  const downloadedSketches = useSelector(
    state => selectSketchPack(state).sketches,
  );
  const userSketches = useSelector(selectUserSketches);
  const storedSketchesById = useSelector(state => state.sketches);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(ALL_FILTER);

  const hasPack = isSignedIn && downloadedSketches !== null;
  const packSketches = hasPack ? downloadedSketches : SAMPLE_SKETCHES;
  const categories = useMemo(
    () => (hasPack ? listCategories(packSketches) : PACK_CATEGORIES),
    [hasPack, packSketches],
  );
  const sketches = useMemo(
    () =>
      filterSketches({
        userSketches,
        packSketches,
        storedSketchesById,
        filter,
        query,
      }),
    [userSketches, packSketches, storedSketchesById, filter, query],
  );

  return {
    isSignedIn,
    hasPack,
    hasUserSketches: userSketches.length > 0,
    categories,
    packSketches,
    packSketchCount: categories.reduce(
      (sum, category) => sum + category.sketchCount,
      0,
    ),
    sketches,
    query,
    filter,
    isFiltered: filter !== ALL_FILTER || query !== '',

    /** A search covers every category, since the user rarely knows which one holds a sketch. */
    changeQuery(text) {
      setQuery(text);
      if (filter !== USER_FILTER) {
        setFilter(ALL_FILTER);
      }
    },

    changeFilter(nextFilter) {
      setFilter(nextFilter);
      setQuery('');
    },
  };
}
