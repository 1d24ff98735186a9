import {getTableRowCount} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '../../../components/Notice.js';
import {StationItemsSheet} from './StationItemsSheet.js';

/** Says when the station's table is crowded or leaves items out, and offers the choice of items. */
export function StationItemsNotice({preview, template, style}) {
  const {t} = useTranslation('blackboards', {keyPrefix: 'station'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const counts = {
    shownCount: preview.stationRowCount,
    itemCount: preview.items.length,
    rowCount: getTableRowCount(template),
  };
  const isCrowded = counts.shownCount > counts.rowCount;
  if (!isCrowded && counts.shownCount === counts.itemCount) {
    return null;
  }

  return (
    <>
      <Notice
        tone={isCrowded ? 'warning' : 'info'}
        message={t(isCrowded ? 'crowded' : 'partial', counts)}
        action={{title: t('chooseItems'), onPress: () => setIsSheetOpen(true)}}
        style={style}
      />
      {isSheetOpen && (
        <StationItemsSheet
          preview={preview}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
