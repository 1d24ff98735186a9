import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

/** The two actions that add many points to an item, or without `itemId` to a work type. Each suits a menu or a Button. */
export function useBulkAddActions({workTypeId, itemId}) {
  const {t} = useTranslation('measurements');
  const navigation = useNavigation();
  const params = {workTypeId, itemId};
  return {
    generateAction: {
      icon: 'list',
      title: t('add.generate'),
      subtitle: t('add.generateHint'),
      onPress: () => navigation.navigate('GeneratePoints', params),
    },
    importAction: {
      icon: 'clipboard-outline',
      title: t('add.import'),
      subtitle: t('add.importHint'),
      onPress: () => navigation.navigate('ImportPoints', params),
    },
  };
}
