import {useTranslation} from 'react-i18next';

import {useFormatters} from '../hooks/useFormatters.js';
import {Badge} from './Badge.js';
import {ListRow} from './ListRow.js';

const VISIBLE_KEY_LENGTH = 4;
const TONES_BY_STATUS = {
  none: 'neutral',
  active: 'success',
  overdue: 'warning',
  expired: 'danger',
  invalid: 'danger',
};

/** The masked key and status of `license`, from `selectLicense`. With `onPress` it is a button. */
export function LicenseRow({license, onPress}) {
  const {t} = useTranslation('account', {keyPrefix: 'license'});
  const {formatDate} = useFormatters();
  const {key, status, lockTime, expiresAt} = license;
  const statusText = t(`statuses.${status}`);

  return (
    <ListRow
      icon="key-outline"
      label={`${t('key')}: ${statusText}`}
      title={key ? `•••• •••• ${key.slice(-VISIBLE_KEY_LENGTH)}` : t('key')}
      subtitle={t(`summaries.${status}`, {
        lockDate: lockTime && formatDate(lockTime),
        expiryDate: expiresAt && formatDate(expiresAt),
      })}
      trailing={<Badge tone={TONES_BY_STATUS[status]} title={statusText} />}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
