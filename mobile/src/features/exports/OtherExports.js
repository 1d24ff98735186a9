import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {useBackupStatus} from './backup/useBackupStatus.js';
import {Section} from './Section.js';

export function OtherExports({projectId}) {
  const {t} = useTranslation('exports');
  const navigation = useNavigation();
  const backupStatus = useBackupStatus(projectId);
  const rows = [
    {
      routeName: 'Backup',
      icon: 'shield-checkmark-outline',
      title: t('backup.title'),
      subtitle: backupStatus.title,
    },
    {
      routeName: 'Album',
      icon: 'book-outline',
      title: t('otherExports.album'),
      subtitle: t('otherExports.albumHint'),
    },
    {
      routeName: 'Delivery',
      icon: 'disc-outline',
      title: t('otherExports.delivery'),
      subtitle: t('otherExports.deliveryHint'),
    },
  ];
  return (
    <Section title={t('otherExports.title')}>
      <ListCard>
        {rows.map(({routeName, ...row}) => (
          <ListRow
            key={routeName}
            hasChevron
            {...row}
            onPress={() => navigation.navigate(routeName, {projectId})}
          />
        ))}
      </ListCard>
    </Section>
  );
}
