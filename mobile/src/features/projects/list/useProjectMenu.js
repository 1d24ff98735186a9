import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {useBackupStatus} from '../../../hooks/useBackupStatus.js';
import {useDialogs} from '../../../hooks/useDialogs.js';
import {deleteProject} from '../../../store/projects/deletionThunks.js';
import {selectProjectProgress} from '../../../store/projects/progressSelectors.js';

/** Returns the function that opens the menu of `project`. */
export function useProjectMenu(project, confirmDeletion) {
  const {t} = useTranslation('projects');
  const navigation = useNavigation();
  const store = useStore();
  const {showMenu} = useDialogs();
  const backupStatus = useBackupStatus(project);

  function confirmProjectDeletion() {
    const {photoCount} = selectProjectProgress(store.getState(), project.id);
    return confirmDeletion({
      name: project.name,
      photoCount,
      message: t('deletion.projectMessage'),
      notice: {tone: backupStatus.notice.tone, title: backupStatus.summary},
      createThunk: onProgress => deleteProject(project.id, onProgress),
    });
  }

  return function openProjectMenu() {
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
          title: t('exports:backup.title'),
          subtitle: backupStatus.summary,
          onPress: () => navigation.navigate('Backup', params),
        },
        {
          icon: 'trash-outline',
          title: t('menu.deleteProject'),
          isDestructive: true,
          onPress: confirmProjectDeletion,
        },
      ],
    });
  };
}
