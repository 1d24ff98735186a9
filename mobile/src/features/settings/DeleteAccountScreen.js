import {passwordConfirmationSchema} from '@sokuten/core';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '../../components/Button.js';
import {Header} from '../../components/Header.js';
import {ListCard} from '../../components/ListCard.js';
import {ListRow} from '../../components/ListRow.js';
import {PasswordField} from '../../components/PasswordField.js';
import {Screen} from '../../components/Screen.js';
import {showToast} from '../../components/ToastHost.js';
import {useApiForm} from '../../hooks/useApiForm.js';
import {selectUser} from '../../store/account/accountSlice.js';
import {deleteAccount} from '../../store/account/accountThunks.js';

export function DeleteAccountScreen({navigation}) {
  const {t} = useTranslation('settings', {keyPrefix: 'deleteAccount'});
  const dispatch = useDispatch();
  const email = useSelector(state => selectUser(state)?.email);

  const {control, task, getFieldError, submitForm} = useApiForm({
    schema: passwordConfirmationSchema,
    defaultValues: {password: ''},
    async sendValues({password}) {
      await dispatch(deleteAccount(password));
      showToast({tone: 'success', title: t('success')});
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <Screen
      isScrollable
      header={<Header title={t('title')} subtitle={email} />}
      footer={
        <Button
          variant="danger"
          title={t('confirm')}
          isBusy={task.isRunning}
          onPress={submitForm}
        />
      }>
      <ListCard>
        <ListRow
          isBold
          icon="trash-outline"
          iconColor="danger"
          title={t('deleted')}
          subtitle={t('deletedDetail')}
        />
        <ListRow
          isBold
          icon="phone-portrait-outline"
          iconColor="success"
          title={t('kept')}
          subtitle={t('keptDetail')}
        />
      </ListCard>
      <PasswordField
        control={control}
        hint={t('passwordHint')}
        error={getFieldError('password') ?? task.errorText}
      />
    </Screen>
  );
}
