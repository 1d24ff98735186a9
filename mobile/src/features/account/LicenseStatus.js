import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '../../components/Button.js';
import {LicenseRow} from '../../components/LicenseRow.js';
import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {Notice} from '../../components/Notice.js';
import {useDialogs} from '../../hooks/useDialogs.js';
import {useFormatters} from '../../hooks/useFormatters.js';
import {useKeyLinkPrompt} from '../../hooks/useKeyLinkPrompt.js';
import {selectUser} from '../../store/account/accountSlice.js';
import {selectCanLinkKey} from '../../store/license/licenseSelectors.js';
import {keyRemoved} from '../../store/license/licenseSlice.js';
import {CheckKeyButton} from './CheckKeyButton.js';

function LastCheckRow({license, hasCheckButton}) {
  const {t} = useTranslation('account', {keyPrefix: 'license'});
  const {formatDateTime} = useFormatters();

  return (
    <ListRow
      icon="sync-outline"
      title={t('lastChecked')}
      subtitle={formatDateTime(license.checkedAt)}
      trailing={
        hasCheckButton && <CheckKeyButton variant="link" license={license} />
      }
    />
  );
}

function OwnerRow({owner}) {
  const {t} = useTranslation('account', {keyPrefix: 'license'});
  const dispatch = useDispatch();
  const {confirm} = useDialogs();
  const user = useSelector(selectUser);
  // A signed-in account's key leaves the phone by signing out.
  const isRemovable = owner === 'phone' || !user;

  async function removeKey() {
    const isConfirmed = await confirm({
      title: t('remove.title'),
      message: t('remove.message'),
      confirmTitle: t('remove.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(keyRemoved(owner));
    }
  }

  return (
    <ListRow
      icon={owner === 'phone' ? 'phone-portrait-outline' : 'person-outline'}
      title={t(`owners.${owner}`)}
      trailing={
        isRemovable && (
          <Button
            variant="link"
            title={t('remove.action')}
            onPress={removeKey}
          />
        )
      }
    />
  );
}

/** The stored key's status and dates, with the ways to recheck, link and remove it. */
export function LicenseStatus({license, hasCheckButton = true}) {
  const {t} = useTranslation('account', {keyPrefix: 'license'});
  const {formatDate} = useFormatters();
  const canLinkKey = useSelector(selectCanLinkKey);
  const promptKeyLink = useKeyLinkPrompt();
  const {status} = license;

  return (
    <>
      {(status === 'overdue' || status === 'expired') && (
        <Notice tone="warning" message={t(`advice.${status}`)} />
      )}
      {canLinkKey && (
        <Notice
          message={t('link.reason')}
          action={{title: t('link.action'), onPress: promptKeyLink}}
        />
      )}
      <ListCard>
        <LicenseRow license={license} />
        {status === 'active' && (
          <ListRow
            icon="calendar-outline"
            title={t('validUntil')}
            value={formatDate(license.expiresAt)}
          />
        )}
        {status !== 'invalid' && (
          <LastCheckRow license={license} hasCheckButton={hasCheckButton} />
        )}
        <OwnerRow owner={license.owner} />
      </ListCard>
    </>
  );
}
