import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ListRow} from '../../components/ListRow.js';
import {ListSection} from '../../components/ListSection.js';
import {useBackupStatus} from '../../hooks/useBackupStatus.js';
import {selectProject} from '../../store/projects/projectSelectors.js';

export function OtherExports({projectId}) {
  const {t} = useTranslation('exports');
  const navigation = useNavigation();
  const project = useSelector(state => selectProject(state, projectId));
  const backupStatus = useBackupStatus(project);
  const rows = [
    {
      routeName: 'Backup',
      icon: 'archive-outline',
      title: t('backup.title'),
      subtitle: backupStatus.summary,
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
    <ListSection title={t('otherExports.title')}>
      {rows.map(({routeName, ...row}) => (
        <ListRow
          key={routeName}
          hasChevron
          {...row}
          onPress={() => navigation.navigate(routeName, {projectId})}
        />
      ))}
    </ListSection>
  );
}
