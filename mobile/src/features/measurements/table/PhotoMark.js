import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '../../../components/Icon.js';

export function PhotoMark() {
  const {t} = useTranslation('measurements');
  return (
    <View accessible role="img" aria-label={t('photoStatus.current')}>
      <Icon name="camera" size="small" color="link" />
    </View>
  );
}
