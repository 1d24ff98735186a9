import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Button} from '../../components/Button.js';
import {Header} from '../../components/Header.js';
import {Screen} from '../../components/Screen.js';
import {selectUser} from '../../store/account/accountSlice.js';
import {selectLicense} from '../../store/license/licenseSelectors.js';
import {CheckKeyButton} from './CheckKeyButton.js';
import {LicensedFeatures} from './LicensedFeatures.js';
import {LicenseKeyForm} from './LicenseKeyForm.js';
import {LicenseStatus} from './LicenseStatus.js';

export function LicenseScreen({navigation}) {
  const {t} = useTranslation('account', {keyPrefix: 'license'});
  const license = useSelector(selectLicense);
  const user = useSelector(selectUser);
  const [isReplacingKey, setIsReplacingKey] = useState(false);
  const isActive = license.status === 'active';
  const isOverdue = license.status === 'overdue';
  const hasAcceptedKey = isActive || isOverdue;

  if (!hasAcceptedKey || isReplacingKey) {
    return (
      <LicenseKeyForm isReplacingKey={isReplacingKey}>
        {license.key !== null && <LicenseStatus license={license} />}
        <LicensedFeatures isUnlocked={isActive} />
        {!user && (
          <Button
            variant="link"
            title={t('signIn')}
            onPress={() => navigation.navigate('Welcome', {mode: 'signIn'})}
          />
        )}
      </LicenseKeyForm>
    );
  }
  return (
    <Screen
      isScrollable
      header={<Header title={t('title')} />}
      footer={isOverdue && <CheckKeyButton license={license} />}>
      <LicenseStatus license={license} hasCheckButton={!isOverdue} />
      <LicensedFeatures isUnlocked={isActive} />
      <Button
        variant="link"
        title={t('replaceKey')}
        onPress={() => setIsReplacingKey(true)}
      />
    </Screen>
  );
}
