import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {Button} from '../../../components/Button.js';
import {OptionSheet} from '../../../components/OptionSheet.js';

/** Opens another project's Export tab. Hidden while there is no other project. */
export function ProjectSwitcher({projectId}) {
  const {t} = useTranslation('exports');
  const navigation = useNavigation();
  const projects = useSelector(state => state.projects);
  const [isOpen, setIsOpen] = useState(false);

  const options = Object.values(projects).map(project => ({
    value: project.id,
    title: project.name,
    subtitle: project.contractNo,
  }));

  function openProject(chosenId) {
    if (chosenId !== projectId) {
      navigation.dispatch(
        StackActions.replace('Project', {
          projectId: chosenId,
          screen: 'Export',
        }),
      );
    }
  }

  if (options.length === 1) {
    return null;
  }
  return (
    <>
      <Button
        variant="link"
        title={t('csv.changeProject')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('csv.changeProject')}
          options={options}
          value={projectId}
          onChange={openProject}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
