import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {ListCard} from '../../../components/ListCard.js';
import {ListRow} from '../../../components/ListRow.js';
import {SectionLabel} from '../../../components/SectionLabel.js';
import {useFormatters} from '../../../hooks/useFormatters.js';
import {selectProject} from '../../../store/projects/projectSelectors.js';
import {useBackupText} from '../useBackupText.js';

/** The project's filled-in fields and its last backup. */
export function ProjectFields({projectId}) {
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  const {formatDate} = useFormatters();
  const getBackupText = useBackupText();
  const project = useSelector(state => selectProject(state, projectId));
  const fields = [
    {name: 'contractNo', icon: 'document-text-outline'},
    {name: 'contractor', icon: 'business-outline'},
    {name: 'startDate', icon: 'calendar-outline', formatText: formatDate},
    {name: 'measurerName', icon: 'person-outline'},
  ].filter(field => project[field.name] !== null);

  return (
    <View>
      <SectionLabel title={t('detail.fieldsTitle')} />
      <ListCard>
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
          title={t('backup.title')}
          subtitle={getBackupText(project)}
          onPress={() => navigation.navigate('Backup', {projectId})}
        />
      </ListCard>
    </View>
  );
}
