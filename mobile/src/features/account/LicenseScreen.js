import {licenseKeySchema} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '../../components/Button.js';
import {FormTextField} from '../../components/FormTextField.js';
import {Header} from '../../components/Header.js';
import {IconButton} from '../../components/IconButton.js';
import {Screen} from '../../components/Screen.js';
import {showToast} from '../../components/ToastHost.js';
import {useApiForm} from '../../hooks/useApiForm.js';
import {useServices} from '../../hooks/useServices.js';
import {selectLicense} from '../../store/license/licenseSelectors.js';
import {enterLicenseKey} from '../../store/license/licenseThunks.js';
import {LicensedFeatures} from './LicensedFeatures.js';
import {LicenseStatus} from './LicenseStatus.js';

// Each of these opens a Latin keyboard without kana conversion.
const KEYBOARD_TYPE = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
});

export function LicenseScreen({navigation}) {
  const {t} = useTranslation('account', {keyPrefix: 'license'});
  const dispatch = useDispatch();
  const {clipboard} = useServices();
  const license = useSelector(selectLicense);
  const isActive = license.status === 'active';

  const {control, task, getFieldError, setValue, submitForm} = useApiForm({
    schema: licenseKeySchema,
    defaultValues: {key: ''},
    async sendValues({key}) {
      await dispatch(enterLicenseKey(key));
      showToast({tone: 'success', title: t('activated')});
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  async function pasteKey() {
    setValue('key', await clipboard.readText(), {shouldValidate: true});
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('title')} />}
      footer={
        <Button
          variant={isActive ? 'secondary' : 'primary'}
          title={t('activate')}
          isBusy={task.isRunning}
          onPress={submitForm}
        />
      }>
      {license.key !== null && <LicenseStatus license={license} />}
      <FormTextField
        control={control}
        name="key"
        label={t(license.key ? 'newKey' : 'key')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        hint={t('keyHint')}
        error={getFieldError('key') ?? task.errorText}
        keyboardType={KEYBOARD_TYPE}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        trailing={
          <IconButton
            icon="clipboard-outline"
            color="link"
            label={t('paste')}
            onPress={pasteKey}
          />
        }
        onSubmitEditing={submitForm}
      />
      <LicensedFeatures isUnlocked={isActive} />
    </Screen>
  );
}
