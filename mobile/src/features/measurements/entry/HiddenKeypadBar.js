import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button.js';
import {SPACING} from '../../../theme/index.js';

/** Replaces the hidden keypad, as after the last point. Report opens the form of `itemId`. */
export function HiddenKeypadBar({projectId, itemId, onShowKeypad}) {
  const {t} = useTranslation('measurements');
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <Button
        variant="secondary"
        title={t('projectTabs.Report')}
        onPress={() =>
          navigation.popTo('Project', {
            projectId,
            screen: 'Report',
            params: {itemId},
          })
        }
      />
      <Button
        title={t('keypad.show')}
        icon="keypad"
        style={styles.mainButton}
        onPress={onShowKeypad}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  mainButton: {flex: 1},
});
