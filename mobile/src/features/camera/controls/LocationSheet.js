import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button.js';
import {Notice} from '../../../components/Notice.js';
import {Sheet} from '../../../components/Sheet.js';
import {SwitchRow} from '../../../components/SwitchRow.js';
import {useLocationSwitch} from '../../../hooks/useLocationSwitch.js';
import {useServices} from '../../../hooks/useServices.js';

export function LocationSheet({status, onClose}) {
  const {t} = useTranslation('camera');
  const {device} = useServices();
  const locationSwitch = useLocationSwitch({hasUnavailableNotice: true});
  return (
    <Sheet title={t('location.title')} onClose={onClose}>
      <SwitchRow
        icon="location-outline"
        title={t('location.switchTitle')}
        subtitle={t('location.switchSubtitle')}
        {...locationSwitch}
      />
      {status === 'unavailable' && (
        <>
          <Notice
            tone="warning"
            title={t('location.unavailable.title')}
            message={t('location.unavailable.message')}
          />
          <Button
            variant="secondary"
            title={t('openSettings')}
            onPress={() => device.openSettings()}
          />
        </>
      )}
    </Sheet>
  );
}
