import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Header} from '../../components/Header.js';
import {LoadingState} from '../../components/LoadingState.js';
import {Screen} from '../../components/Screen.js';
import {StateView} from '../../components/StateView.js';

function UnavailableState({preview}) {
  const {t} = useTranslation('blackboards');
  const navigation = useNavigation();

  if (preview.entries.length === 0) {
    return (
      <StateView
        icon="easel-outline"
        title={t('noItems.title')}
        message={t('noItems.message')}
        action={{
          title: t('noItems.action'),
          onPress: () =>
            navigation.navigate('ItemForm', {workTypeId: preview.workType.id}),
        }}
      />
    );
  }
  if (preview.hasFontFailed) {
    return (
      <StateView
        icon="alert-circle-outline"
        tone="danger"
        title={t('errors.blackboardFontFailed')}
        message={t('fontFailedAdvice')}
        action={{title: t('retry'), onPress: preview.reloadFont}}
      />
    );
  }
  return <LoadingState />;
}

/** Shown in place of a screen whose `preview` is not ready. */
export function UnavailableScreen({preview}) {
  const {t} = useTranslation('blackboards');
  return (
    <Screen
      isScrollable
      header={<Header title={t('title')} subtitle={preview.subtitle} />}>
      <UnavailableState preview={preview} />
    </Screen>
  );
}
