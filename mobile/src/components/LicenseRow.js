import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useFormatters} from '../hooks/useFormatters.js';
import {SPACING} from '../theme/index.js';
import {Badge} from './Badge.js';
import {Icon} from './Icon.js';
import {Text} from './Text.js';
import {Touchable} from './Touchable.js';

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
  const summary = t(`summaries.${status}`, {
    lockDate: lockTime && formatDate(lockTime),
    expiryDate: expiresAt && formatDate(expiresAt),
  });

  // The badge shares the key's line, so that the summary's date has the full width.
  const row = (
    <View style={styles.row}>
      <Icon name="key-outline" size="large" color="link" />
      <View style={styles.texts}>
        <View style={styles.keyLine}>
          <Text>
            {key ? `•••• •••• ${key.slice(-VISIBLE_KEY_LENGTH)}` : t('key')}
          </Text>
          <Badge tone={TONES_BY_STATUS[status]} title={statusText} />
        </View>
        <Text size="small" color="textMuted">
          {summary}
        </Text>
      </View>
      {onPress && (
        <Icon name="chevron-forward" size="small" color="textMuted" />
      )}
    </View>
  );

  if (!onPress) {
    return row;
  }
  return (
    <Touchable
      label={`${t('key')}: ${statusText}`}
      accessibilityHint={summary}
      onPress={onPress}>
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: {flex: 1},
  keyLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
