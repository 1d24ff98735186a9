import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button.js';
import {ButtonRow} from '../../../components/ButtonRow.js';
import {SPACING} from '../../../theme/index.js';

/** Takes the keypad's place while it is hidden, as after the last point. */
export function HiddenKeypadBar({projectId, onShowKeypad}) {
  const {t} = useTranslation('measurements');
  const navigation = useNavigation();
  return (
    <ButtonRow style={styles.bar}>
      <Button
        variant="secondary"
        title={t('projectTabs.Report')}
        icon="analytics-outline"
        onPress={() =>
          navigation.popTo('Project', {projectId, screen: 'Report'})
        }
      />
      <Button title={t('keypad.show')} icon="keypad" onPress={onShowKeypad} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
