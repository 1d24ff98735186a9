import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {selectLicense} from '../store/license/licenseSelectors.js';
import {Badge} from './Badge.js';
import {Button} from './Button.js';
import {Screen} from './Screen.js';
import {StateView} from './StateView.js';

/** Renders `children` while the license is active, and otherwise a screen that describes the locked feature. */
export function LicenseGate({header, icon, title, message, children}) {
  const {t} = useTranslation('account', {keyPrefix: 'lock'});
  const navigation = useNavigation();
  const status = useSelector(state => selectLicense(state).status);

  if (status === 'active') {
    return children;
  }
  const footer = (
    <Button
      icon="key-outline"
      title={t(status === 'overdue' ? 'checkKey' : 'enterKey')}
      onPress={() => navigation.navigate('License')}
    />
  );
  return (
    <Screen isScrollable header={header} footer={footer}>
      <StateView icon={icon} title={title} message={message}>
        <Badge
          icon="lock-closed-outline"
          title={t(status)}
          style={styles.badge}
        />
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({badge: {alignSelf: 'center'}});
