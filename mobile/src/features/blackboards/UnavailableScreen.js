import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button.js';
import {Header} from '../../components/Header.js';
import {LoadingState} from '../../components/LoadingState.js';
import {Screen} from '../../components/Screen.js';
import {StateView} from '../../components/StateView.js';

function StateScreen({header, action, ...stateProps}) {
  return (
    <Screen isScrollable header={header} footer={<Button {...action} />}>
      <StateView {...stateProps} />
    </Screen>
  );
}

/** Replaces a screen whose `preview` is not ready. */
export function UnavailableScreen({preview}) {
  const {t} = useTranslation('blackboards');
  const navigation = useNavigation();
  const header = <Header title={t('title')} subtitle={preview.subtitle} />;

  if (preview.entries.length === 0) {
    return (
      <StateScreen
        header={header}
        icon="easel-outline"
        title={t('noItems.title')}
        message={t('noItems.message')}
        action={{
          icon: 'add',
          title: t('noItems.action'),
          onPress: () =>
            navigation.navigate('ItemForm', {workTypeId: preview.workType.id}),
        }}
      />
    );
  }
  if (preview.hasFontFailed) {
    return (
      <StateScreen
        header={header}
        icon="alert-circle-outline"
        tone="danger"
        title={t('errors.blackboardFontFailed')}
        message={t('fontFailedAdvice')}
        action={{
          icon: 'refresh',
          title: t('retry'),
          onPress: preview.reloadFont,
        }}
      />
    );
  }
  return (
    <Screen isScrollable header={header}>
      <LoadingState />
    </Screen>
  );
}
