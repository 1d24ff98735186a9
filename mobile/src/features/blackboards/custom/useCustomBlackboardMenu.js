import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import {useDialogs} from '../../../hooks/useDialogs.js';
import {useErrorHandler} from '../../../hooks/useErrorHandler.js';
import {useServices} from '../../../hooks/useServices.js';
import {
  customBlackboardDeleted,
  customBlackboardStored,
  selectBlackboardUsageCount,
} from '../../../store/customBlackboards/customBlackboardsSlice.js';

/** The menu of a stored custom blackboard. Render a NameSheet while `nameSheetProps` is set. */
export function useCustomBlackboardMenu(target) {
  const {t} = useTranslation('blackboards');
  const navigation = useNavigation();
  const store = useStore();
  const {crypto} = useServices();
  const {confirm, showMenu} = useDialogs();
  const {showError} = useErrorHandler();
  const [nameSheetProps, setNameSheetProps] = useState(null);

  function storeTemplate(template) {
    try {
      store.dispatch(customBlackboardStored(template));
    } catch (error) {
      showError(error);
    }
  }

  function requestName(title, template) {
    setNameSheetProps({
      title,
      label: t('custom.name'),
      initialName: template.name,
      onSave: name => storeTemplate({...template, name}),
      onClose: () => setNameSheetProps(null),
    });
  }

  function duplicateTemplate(template) {
    requestName(t('custom.duplicate'), {
      ...template,
      id: crypto.createUuid(),
      name: t('custom.copyName', {name: template.name}),
    });
  }

  async function deleteTemplate({id, name}) {
    const count = selectBlackboardUsageCount(store.getState(), id);
    const isConfirmed = await confirm({
      title: t('custom.deleteTitle', {name}),
      message:
        count > 0 ? t('custom.deleteUsed', {count}) : t('custom.deleteUnused'),
      confirmTitle: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      store.dispatch(customBlackboardDeleted(id));
    }
  }

  function openMenu(template) {
    showMenu({
      title: template.name,
      actions: [
        {
          icon: 'grid-outline',
          title: t('custom.edit'),
          onPress: () =>
            navigation.navigate('CustomBlackboard', {target, template}),
        },
        {
          icon: 'create-outline',
          title: t('custom.rename'),
          onPress: () => requestName(t('custom.rename'), template),
        },
        {
          icon: 'copy-outline',
          title: t('custom.duplicate'),
          onPress: () => duplicateTemplate(template),
        },
        {
          icon: 'trash-outline',
          title: t('delete'),
          isDestructive: true,
          onPress: () => deleteTemplate(template),
        },
      ],
    });
  }

  return {nameSheetProps, openMenu};
}
