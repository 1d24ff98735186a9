import {useNavigation} from '@react-navigation/native';
import {
  BLANK_TEMPLATE,
  createCustomTemplate,
  getTemplateName,
} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {IconCircle} from '../../../components/IconCircle.js';
import {LicenseLock} from '../../../components/LicenseLock.js';
import {ListCard} from '../../../components/ListCard.js';
import {ListRow} from '../../../components/ListRow.js';
import {useDialogs} from '../../../hooks/useDialogs.js';
import {useServices} from '../../../hooks/useServices.js';
import {selectIsLicenseActive} from '../../../store/license/licenseSelectors.js';

/** Starts a custom blackboard, blank or from `selectedTemplate`, or shows that it needs a license. */
export function CustomBlackboardCard({target, selectedTemplate, style}) {
  const {t, i18n} = useTranslation('blackboards', {keyPrefix: 'custom'});
  const navigation = useNavigation();
  const {crypto} = useServices();
  const {showMenu} = useDialogs();
  const isLicenseActive = useSelector(selectIsLicenseActive);

  function openNewTemplate(sourceTemplate) {
    const template = createCustomTemplate(sourceTemplate, {
      id: crypto.createUuid(),
      name: '',
    });
    navigation.navigate('CustomBlackboard', {target, template});
  }

  function openMenu() {
    showMenu({
      title: t('new'),
      actions: [
        {
          icon: 'copy-outline',
          title: t('startFromSelected'),
          subtitle: getTemplateName(selectedTemplate, i18n.language),
          onPress: () => openNewTemplate(selectedTemplate),
        },
        {
          icon: 'tablet-landscape-outline',
          title: t('startBlank'),
          onPress: () => openNewTemplate(BLANK_TEMPLATE),
        },
      ],
    });
  }

  if (!isLicenseActive) {
    return <LicenseLock title={t('title')} style={style} />;
  }
  return (
    <ListCard style={style}>
      <ListRow
        isBold
        hasChevron
        leading={<IconCircle icon="add" tone="info" />}
        title={t('title')}
        subtitle={t('summary')}
        onPress={openMenu}
      />
    </ListCard>
  );
}
