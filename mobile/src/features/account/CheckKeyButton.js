import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {Button} from '../../components/Button.js';
import {showToast} from '../../components/ToastHost.js';
import {useTask} from '../../hooks/useTask.js';
import {recheckKey} from '../../store/license/licenseThunks.js';

export function CheckKeyButton({license, variant}) {
  const {t} = useTranslation('account', {keyPrefix: 'license'});
  const dispatch = useDispatch();
  const task = useTask();

  async function checkKey() {
    const status = await dispatch(recheckKey(license.key));
    showToast({
      tone: status === 'active' ? 'success' : 'warning',
      title: t('checkResult', {status: t(`statuses.${status}`)}),
    });
  }

  return (
    <Button
      variant={variant}
      title={t('checkNow')}
      isBusy={task.isRunning}
      onPress={() => task.run(checkKey)}
    />
  );
}
