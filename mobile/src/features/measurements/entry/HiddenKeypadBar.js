import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button.js';
import {SPACING} from '../../../theme/index.js';

/** Takes the keypad's place while it is hidden, as after the last point. */
export function HiddenKeypadBar({projectId, onShowKeypad}) {
  const {t} = useTranslation('measurements');
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <Button
        variant="secondary"
        title={t('projectTabs.Report')}
        onPress={() =>
          navigation.popTo('Project', {projectId, screen: 'Report'})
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
