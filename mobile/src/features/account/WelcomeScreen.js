import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button} from '../../components/Button.js';
import {Glow} from '../../components/Glow.js';
import {IconButton} from '../../components/IconButton.js';
import {Screen} from '../../components/Screen.js';
import {useKeyLinkPrompt} from '../../hooks/useKeyLinkPrompt.js';
import {settingsChanged} from '../../store/settings/settingsSlice.js';
import {SIZES, SPACING} from '../../theme/index.js';
import {CredentialsForm} from './CredentialsForm.js';
import {WelcomeHeading} from './WelcomeHeading.js';

/** The first screen of a fresh install. Opened later, it returns to the screen that opened it. */
export function WelcomeScreen({navigation, route}) {
  const {t} = useTranslation('account');
  const dispatch = useDispatch();
  const promptKeyLink = useKeyLinkPrompt();

  function leaveScreen() {
    dispatch(settingsChanged({hasSeenWelcome: true}));
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('ProjectList');
    }
  }

  async function finishSignIn() {
    await promptKeyLink();
    // The user may have left during a slow request.
    if (navigation.isFocused()) {
      leaveScreen();
    }
  }

  return (
    <Screen isScrollable background={<Glow />}>
      <View style={styles.column}>
        <WelcomeHeading />
        <CredentialsForm
          initialMode={route.params?.mode}
          onSignedIn={finishSignIn}
        />
        <Button
          variant="link"
          title={t('welcome.skip')}
          onPress={leaveScreen}
        />
      </View>
      {navigation.canGoBack() && (
        <IconButton
          icon="chevron-back"
          label={t('back')}
          style={styles.backButton}
          onPress={leaveScreen}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  backButton: {position: 'absolute', top: SPACING.xs, left: SPACING.xs},
});
