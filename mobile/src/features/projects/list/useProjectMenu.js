import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {useDialogs} from '../../../hooks/useDialogs.js';
import {deleteProject} from '../../../store/projects/deletionThunks.js';
import {selectProjectProgress} from '../../../store/projects/progressSelectors.js';
import {useBackupText} from '../useBackupText.js';

/** Returns the function that opens a project's menu. */
export function useProjectMenu(confirmDeletion) {
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  const store = useStore();
  const {showMenu} = useDialogs();
  const getBackupText = useBackupText();

  function confirmProjectDeletion(project) {
    const {photoCount} = selectProjectProgress(store.getState(), project.id);
    return confirmDeletion({
      name: project.name,
      photoCount,
      message: `${t('deletion.projectMessage')}\n\n${getBackupText(project)}`,
      createThunk: onProgress => deleteProject(project.id, onProgress),
    });
  }

  return function openProjectMenu(project) {
    const params = {projectId: project.id};
    showMenu({
      title: project.name,
      actions: [
        {
          icon: 'create-outline',
          title: t('projectForm.editTitle'),
          onPress: () => navigation.navigate('ProjectForm', params),
        },
        {
          icon: 'archive-outline',
          title: t('backup.title'),
          subtitle: getBackupText(project),
          onPress: () => navigation.navigate('Backup', params),
        },
        {
          icon: 'trash-outline',
          title: t('menu.deleteProject'),
          isDestructive: true,
          onPress: () => confirmProjectDeletion(project),
        },
      ],
    });
  };
}
