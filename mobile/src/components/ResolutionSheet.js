import {getResolution, RESOLUTIONS} from '@sokuten/core';
import {useTranslation} from 'react-i18next';

import {OptionSheet} from './OptionSheet.js';
import {showToast} from './ToastHost.js';

/** Returns a name such as 'CALS 2 MP'. */
export function formatResolution(t, resolutionId) {
  const {mode, nominalMegapixels} = getResolution(resolutionId);
  return t(`camera:resolution.names.${mode}`, {nominalMegapixels});
}

/** Picks a recording size. `value` and the argument of `onChange` are resolution ids. */
export function ResolutionSheet({title, value, onChange, onClose}) {
  const {t} = useTranslation('camera');
  const options = RESOLUTIONS.map(({id, mode, longSidePx, shortSidePx}) => ({
    value: id,
    title: formatResolution(t, id),
    subtitle: `${longSidePx} × ${shortSidePx} · ${t(`resolution.uses.${mode}`)}`,
  }));

  function selectResolution(resolutionId) {
    if (getResolution(resolutionId).mode === 'standard') {
      showToast({tone: 'warning', title: t('resolution.unsuitable')});
    }
    onChange(resolutionId);
  }

  return (
    <OptionSheet
      title={title}
      options={options}
      value={value}
      onChange={selectResolution}
      onClose={onClose}
    />
  );
}
