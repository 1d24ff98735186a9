import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import packageManifest from '../../../package.json';
import {Header} from '../../components/Header.js';
import {ListRow} from '../../components/ListRow.js';
import {ListSection} from '../../components/ListSection.js';
import {Logo} from '../../components/Logo.js';
import {Screen} from '../../components/Screen.js';
import {Text} from '../../components/Text.js';
import {SPACING} from '../../theme/index.js';

const LOGO_SIZE = 64;

const ICONS_BY_SECTION = {
  limits: {
    delivery: 'disc-outline',
    tamperCheck: 'shield-checkmark-outline',
    blackboardData: 'easel-outline',
    expressways: 'location-outline',
    sketches: 'shapes-outline',
    forms: 'document-text-outline',
  },
  data: {
    storage: 'phone-portrait-outline',
    crashReports: 'construct-outline',
  },
};

export function AboutScreen() {
  const {t} = useTranslation('settings', {keyPrefix: 'about'});

  return (
    <Screen isScrollable header={<Header title={t('title')} />}>
      <View style={styles.brand}>
        <Logo size={LOGO_SIZE} />
        <Text size="small" color="textMuted">
          {t('version', {version: packageManifest.version})}
        </Text>
      </View>
      {Object.entries(ICONS_BY_SECTION).map(([section, iconsByTopic]) => (
        <ListSection key={section} title={t(section)}>
          {Object.entries(iconsByTopic).map(([topic, icon]) => (
            <ListRow
              key={topic}
              isBold
              icon={icon}
              title={t(topic)}
              subtitle={t(`${topic}Detail`)}
              style={styles.topic}
            />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center', gap: SPACING.sm},
  topic: {alignItems: 'flex-start', paddingVertical: SPACING.md},
});
