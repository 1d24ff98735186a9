import {useNavigation} from '@react-navigation/native';
import {licenseKeySchema} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useDispatch} from 'react-redux';

import {Button} from '../../components/Button.js';
import {FormTextField} from '../../components/FormTextField.js';
import {Header} from '../../components/Header.js';
import {IconButton} from '../../components/IconButton.js';
import {Screen} from '../../components/Screen.js';
import {showToast} from '../../components/ToastHost.js';
import {useApiForm} from '../../hooks/useApiForm.js';
import {useServices} from '../../hooks/useServices.js';
import {enterLicenseKey} from '../../store/license/licenseThunks.js';

// Each of these opens a Latin keyboard without kana conversion.
const KEYBOARD_TYPE = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
});

/** A screen with the key field above `children`. It closes once an active key is entered. */
export function LicenseKeyForm({isReplacingKey, children}) {
  const {t} = useTranslation('account', {keyPrefix: 'license'});
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {clipboard} = useServices();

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
          title={t('activate')}
          isBusy={task.isRunning}
          onPress={submitForm}
        />
      }>
      <FormTextField
        autoFocus={isReplacingKey}
        control={control}
        name="key"
        label={t(isReplacingKey ? 'newKey' : 'key')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        hint={t(isReplacingKey ? 'newKeyHint' : 'keyHint')}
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
      {children}
    </Screen>
  );
}
