import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon.js';
import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {SectionLabel} from '../../components/SectionLabel.js';
import {Text} from '../../components/Text.js';
import {SPACING} from '../../theme/index.js';

const ICONS_BY_FEATURE = {
  blackboards: 'easel-outline',
  office: 'desktop-outline',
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
      <SectionLabel title={t('title')} />
      <ListCard>
        {Object.entries(ICONS_BY_FEATURE).map(([feature, icon]) => (
          <ListRow
            key={feature}
            icon={icon}
            title={t(feature)}
            subtitle={t(`${feature}Detail`)}
            trailing={statusIcon}
          />
        ))}
      </ListCard>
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
