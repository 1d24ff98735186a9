import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {ListRow} from '../../components/ListRow.js';
import {ListSection} from '../../components/ListSection.js';
import {
  formatResolution,
  ResolutionSheet,
} from '../../components/ResolutionSheet.js';
import {SwitchRow} from '../../components/SwitchRow.js';
import {useLocationSwitch} from '../../hooks/useLocationSwitch.js';
import {
  selectSettings,
  settingsChanged,
} from '../../store/settings/settingsSlice.js';

export function CameraSection() {
  const {t} = useTranslation('settings');
  const dispatch = useDispatch();
  const resolutionId = useSelector(
    state => selectSettings(state).defaultResolutionId,
  );
  const locationSwitch = useLocationSwitch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListSection title={t('camera')}>
        <ListRow
          hasChevron
          icon="image-outline"
          title={t('defaultResolution')}
          value={formatResolution(t, resolutionId)}
          onPress={() => setIsSheetOpen(true)}
        />
        <SwitchRow
          icon="location-outline"
          title={t('camera:location.switchTitle')}
          subtitle={t('locationHint')}
          {...locationSwitch}
        />
      </ListSection>
      {isSheetOpen && (
        <ResolutionSheet
          title={t('defaultResolution')}
          value={resolutionId}
          onChange={defaultResolutionId =>
            dispatch(settingsChanged({defaultResolutionId}))
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
