import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ListRow} from '../../../components/ListRow.js';
import {ListSection} from '../../../components/ListSection.js';
import {useBackupStatus} from '../../../hooks/useBackupStatus.js';
import {useFormatters} from '../../../hooks/useFormatters.js';
import {selectProject} from '../../../store/projects/projectSelectors.js';

/** The project's filled-in fields and its last backup. */
export function ProjectFields({projectId}) {
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  const {formatDate} = useFormatters();
  const project = useSelector(state => selectProject(state, projectId));
  const backupStatus = useBackupStatus(project);
  const fields = [
    {name: 'contractNo', icon: 'document-text-outline'},
    {name: 'contractor', icon: 'business-outline'},
    {name: 'startDate', icon: 'calendar-outline', formatText: formatDate},
    {name: 'measurerName', icon: 'person-outline'},
  ].filter(field => project[field.name] !== null);

  return (
    <ListSection title={t('detail.fieldsTitle')}>
      {fields.map(({name, icon, formatText = String}) => (
        <ListRow
          key={name}
          icon={icon}
          iconColor="textMuted"
          title={formatText(project[name])}
          subtitle={t(`projectForm.${name}`)}
        />
      ))}
      <ListRow
        hasChevron
        icon="archive-outline"
        title={t('exports:backup.title')}
        subtitle={backupStatus.summary}
        onPress={() => navigation.navigate('Backup', {projectId})}
      />
    </ListSection>
  );
}
