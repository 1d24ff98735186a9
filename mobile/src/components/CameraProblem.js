import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../hooks/useServices.js';
import {SPACING} from '../theme/index.js';
import {Button} from './Button.js';
import {IconButton} from './IconButton.js';
import {Screen} from './Screen.js';
import {StateView} from './StateView.js';

/** A whole screen that explains `session.problem` and offers the way out of it. */
export function CameraProblem({session, onClose}) {
  const {t} = useTranslation('camera');
  const {device} = useServices();
  const actions = {
    denied: {title: t('openSettings'), onPress: () => device.openSettings()},
    failed: {title: t('retry'), onPress: session.restart},
  };
  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      footer={<Button {...actions[session.problem]} />}>
      <IconButton
        isFilled
        icon="close"
        label={t('closeCamera')}
        onPress={onClose}
      />
      <StateView
        icon="camera-outline"
        tone={session.problem === 'denied' ? 'info' : 'warning'}
        title={t(`problems.${session.problem}.title`)}
        message={t(`problems.${session.problem}.message`)}
      />
    </Screen>
  );
}

// The close button is where the live camera has it.
const styles = StyleSheet.create({
  content: {paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm},
});
