import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from './Button.js';
import {Screen} from './Screen.js';
import {StateView} from './StateView.js';

/** The empty state of a screen that needs points or photos. Its button opens the project's Measure tab. */
export function StartMeasuringScreen({
  header,
  projectId,
  icon,
  title,
  message,
}) {
  const {t} = useTranslation('projects');
  const navigation = useNavigation();

  function openMeasureTab() {
    navigation.navigate('Project', {projectId, screen: 'Measure'}, {pop: true});
  }

  return (
    <Screen
      isScrollable
      header={header}
      footer={<Button title={t('startMeasuring')} onPress={openMeasureTab} />}>
      <StateView icon={icon} title={title} message={message} />
    </Screen>
  );
}
