import {registrationSchema, signInSchema} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '../../components/Button.js';
import {Card} from '../../components/Card.js';
import {FormTextField} from '../../components/FormTextField.js';
import {Notice} from '../../components/Notice.js';
import {PasswordField} from '../../components/PasswordField.js';
import {showToast} from '../../components/ToastHost.js';
import {TopTabs} from '../../components/TopTabs.js';
import {useApiForm} from '../../hooks/useApiForm.js';
import {selectExpiredEmail} from '../../store/account/accountSlice.js';
import {registerUser, signInUser} from '../../store/account/accountThunks.js';
import {SPACING} from '../../theme/index.js';

const MODES = {
  register: {
    schema: registrationSchema,
    startSession: registerUser,
    passwordAutoComplete: 'new-password',
  },
  signIn: {
    schema: signInSchema,
    startSession: signInUser,
    passwordAutoComplete: 'current-password',
  },
};

/** Registers or signs in. `initialMode` is optional, 'register' or 'signIn'. */
export function CredentialsForm({initialMode, onSignedIn}) {
  const {t} = useTranslation('account');
  const dispatch = useDispatch();
  const expiredEmail = useSelector(selectExpiredEmail);
  const [mode, setMode] = useState(
    initialMode ?? (expiredEmail ? 'signIn' : 'register'),
  );
  const {schema, startSession, passwordAutoComplete} = MODES[mode];

  const {control, task, clearErrors, getFieldError, setFocus, submitForm} =
    useApiForm({
      schema,
      defaultValues: {email: expiredEmail ?? '', password: ''},
      async sendValues(credentials) {
        await dispatch(startSession(credentials));
        showToast({tone: 'success', title: t(`welcome.success.${mode}`)});
        await onSignedIn();
      },
    });

  function changeMode(nextMode) {
    setMode(nextMode);
    clearErrors();
    task.clearError();
  }

  return (
    <Card style={styles.card}>
      <TopTabs
        tabs={Object.keys(MODES).map(value => ({
          value,
          title: t(`welcome.tabs.${value}`),
        }))}
        value={mode}
        onChange={changeMode}
      />
      <FormTextField
        isLabelHidden
        control={control}
        name="email"
        label={t('email')}
        icon="mail-outline"
        error={getFieldError('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isLabelHidden
        control={control}
        hint={mode === 'register' && t('welcome.passwordHint')}
        error={getFieldError('password')}
        autoComplete={passwordAutoComplete}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {task.error && (
        <Notice
          tone="danger"
          title={task.errorText}
          message={
            task.error.code === 'credentialsInvalid' &&
            t('welcome.forgottenPassword')
          }
        />
      )}
      <Button
        title={t(`welcome.submit.${mode}`)}
        isBusy={task.isRunning}
        onPress={submitForm}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, paddingTop: SPACING.sm},
});
