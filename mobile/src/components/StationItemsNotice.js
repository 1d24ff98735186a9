import {getTableRowCount} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from './Notice.js';
import {StationItemsSheet} from './StationItemsSheet.js';

/** Says when `shownCount` items overflow the table of `template` or are fewer than `itemCount`, and offers the choice of items. */
export function StationItemsNotice({
  workTypeId,
  template,
  shownCount,
  itemCount,
  style,
}) {
  const {t} = useTranslation('blackboards', {keyPrefix: 'station'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowCount = getTableRowCount(template);
  const counts = {shownCount, itemCount, rowCount};
  const hasOverflow = shownCount > rowCount;
  if (!hasOverflow && shownCount === itemCount) {
    return null;
  }

  return (
    <>
      <Notice
        tone={hasOverflow ? 'warning' : 'info'}
        message={t(hasOverflow ? 'overflow' : 'partial', counts)}
        action={{title: t('chooseItems'), onPress: () => setIsSheetOpen(true)}}
        style={style}
      />
      {isSheetOpen && (
        <StationItemsSheet
          workTypeId={workTypeId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
