import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {Header} from '../../components/Header.js';
import {LicenseRow} from '../../components/LicenseRow.js';
import {ListRow} from '../../components/ListRow.js';
import {ListSection} from '../../components/ListSection.js';
import {Screen} from '../../components/Screen.js';
import {selectUser} from '../../store/account/accountSlice.js';
import {selectLicense} from '../../store/license/licenseSelectors.js';
import {SPACING} from '../../theme/index.js';
import {AccountCard} from './AccountCard.js';
import {CameraSection} from './CameraSection.js';
import {DisplaySection} from './DisplaySection.js';

export function SettingsScreen({navigation}) {
  const {t} = useTranslation('settings');
  const user = useSelector(selectUser);
  const license = useSelector(selectLicense);

  return (
    <Screen
      isScrollable
      header={<Header title={t('title')} />}
      contentStyle={styles.content}>
      <AccountCard />
      <ListSection title={t('account:license.title')}>
        <LicenseRow
          license={license}
          onPress={() => navigation.navigate('License')}
        />
      </ListSection>
      <CameraSection />
      <DisplaySection />
      <ListSection title={t('other')}>
        <ListRow
          hasChevron
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        {user && (
          <ListRow
            hasChevron
            icon="trash-outline"
            iconColor="danger"
            title={t('deleteAccount.title')}
            titleColor="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {gap: SPACING.xs}});
