import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectUser} from '../../../store/account/accountSlice.js';
import {selectUserSketches} from '../../../store/sketches/sketchesSlice.js';
import {selectSketchPack} from '../../../store/sketches/sketchPackSlice.js';
import {PACK_CATEGORIES, SAMPLE_SKETCHES} from '../packSummary.js';
import {
  listCategories,
  searchPackSketches,
  searchUserSketches,
} from '../sketchSearch.js';

// A filter is one of these two, or a category id.
export const ALL_FILTER = 'all';
export const USER_FILTER = 'mine';

function filterSketches({userSketches, packSketches, filter, query}) {
  const userMatches = searchUserSketches(userSketches, query);
  if (filter === USER_FILTER) {
    return userMatches;
  }
  if (filter === ALL_FILTER) {
    return [...userMatches, ...searchPackSketches(packSketches, query)];
  }
  return packSketches.filter(sketch => sketch.categoryId === filter);
}

/** The picker's search, filter and results. Without a usable pack, the bundled summary stands in for it. */
export function useSketchPicker() {
  const isSignedIn = useSelector(state => selectUser(state) !== null);
  const downloadedSketches = useSelector(
    state => selectSketchPack(state).sketches,
  );
  const userSketches = useSelector(selectUserSketches);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(ALL_FILTER);

  const hasPack = isSignedIn && downloadedSketches !== null;
  const packSketches = hasPack ? downloadedSketches : SAMPLE_SKETCHES;
  const categories = useMemo(
    () => (hasPack ? listCategories(packSketches) : PACK_CATEGORIES),
    [hasPack, packSketches],
  );
  const sketches = useMemo(
    () => filterSketches({userSketches, packSketches, filter, query}),
    [userSketches, packSketches, filter, query],
  );

  return {
    isSignedIn,
    hasPack,
    hasUserSketches: userSketches.length > 0,
    categories,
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
