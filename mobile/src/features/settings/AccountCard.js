import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '../../components/Button.js';
import {Card} from '../../components/Card.js';
import {IconCircle} from '../../components/IconCircle.js';
import {SketchPackDownload} from '../../components/SketchPackDownload.js';
import {Text} from '../../components/Text.js';
import {useDialogs} from '../../hooks/useDialogs.js';
import {useErrorHandler} from '../../hooks/useErrorHandler.js';
import {selectUser} from '../../store/account/accountSlice.js';
import {signOutUser} from '../../store/account/accountThunks.js';
import {selectLicense} from '../../store/license/licenseSelectors.js';
import {selectSketchPack} from '../../store/sketches/sketchPackSlice.js';
import {SPACING} from '../../theme/index.js';

// In a narrower window the email needs the icon's width.
const MIN_WIDTH_FOR_ICON = 375;

function AccountRow({title, subtitle, action}) {
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON;
  return (
    <View style={styles.row}>
      {hasIcon && <IconCircle icon="person-outline" />}
      <View style={styles.texts}>
        <Text isBold numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        <Text size="small" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <Button variant="link" style={styles.action} {...action} />
    </View>
  );
}

function SignedInRow({user}) {
  const {t} = useTranslation('settings');
  const dispatch = useDispatch();
  const {confirm} = useDialogs();
  const {showError} = useErrorHandler();
  const sketchCount = useSelector(
    state => selectSketchPack(state).sketches?.length,
  );
  const hasAccountKey = useSelector(
    state => selectLicense(state).owner === 'account',
  );

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title', {email: user.email}),
      message: t(hasAccountKey ? 'signOut.messageWithKey' : 'signOut.message'),
      confirmTitle: t('signOut.action'),
    });
    if (isConfirmed) {
      await dispatch(signOutUser()).catch(showError);
    }
  }

  return (
    <AccountRow
      title={user.email}
      subtitle={
        sketchCount
          ? t('account.sketchCount', {sketchCount})
          : t('account.signedIn')
      }
      action={{title: t('signOut.action'), onPress: confirmSignOut}}
    />
  );
}

export function AccountCard() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const openSignIn = () => navigation.navigate('Welcome', {mode: 'signIn'});

  return (
    <Card style={styles.card}>
      {user ? (
        <>
          <SignedInRow user={user} />
          <SketchPackDownload />
        </>
      ) : (
        <AccountRow
          title={t('account.signedOut')}
          subtitle={t('account.benefit')}
          action={{title: t('account.signIn'), onPress: openSignIn}}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  texts: {flex: 1, marginLeft: SPACING.xs},
  action: {paddingHorizontal: SPACING.xs},
});
