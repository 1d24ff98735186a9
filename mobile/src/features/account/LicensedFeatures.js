import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon.js';
import {ListRow} from '../../components/ListRow.js';
import {ListSection} from '../../components/ListSection.js';
import {Text} from '../../components/Text.js';
import {SPACING} from '../../theme/index.js';

const ICONS_BY_FEATURE = {
  blackboards: 'easel-outline',
  office: 'desktop-outline',
  album: 'book-outline',
  delivery: 'disc-outline',
};

export function LicensedFeatures({isUnlocked}) {
  const {t} = useTranslation('account', {keyPrefix: 'license.features'});
  const statusIcon = isUnlocked ? (
    <Icon name="checkmark-circle" color="success" />
  ) : (
    <Icon name="lock-closed-outline" color="textMuted" />
  );

  return (
    <View>
      <ListSection title={t('title')}>
        {Object.entries(ICONS_BY_FEATURE).map(([feature, icon]) => (
          <ListRow
            key={feature}
            icon={icon}
            title={t(feature)}
            subtitle={t(`${feature}Detail`)}
            trailing={statusIcon}
          />
        ))}
      </ListSection>
      {!isUnlocked && (
        <Text size="small" color="textMuted" style={styles.footnote}>
          {t('freeFeatures')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {marginTop: SPACING.sm, paddingHorizontal: SPACING.xs},
});
