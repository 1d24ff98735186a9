import {act, renderHook} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';

import {createFakeServices} from '../../../test/fakes/createFakeServices.js';
import {useDialogs} from '../hooks/useDialogs.js';
import {ServicesContext} from '../hooks/useServices.js';
import {createI18n} from '../i18n/createI18n.js';
import {DialogProvider} from './DialogProvider.js';

function Providers({children}) {
  return (
    <ServicesContext value={createFakeServices()}>
      <I18nextProvider i18n={createI18n('en')}>
        <DialogProvider>{children}</DialogProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

test('answers false to a confirmation that another one replaces', async () => {
  jest.useFakeTimers({doNotFake: ['queueMicrotask', 'setImmediate']});
  const {confirm} = renderHook(useDialogs, {wrapper: Providers}).result.current;
  const onFirstAnswer = jest.fn();

  await act(async () => {
    confirm({title: 'Delete No.1?', confirmTitle: 'Delete'}).then(
      onFirstAnswer,
    );
    confirm({title: 'Delete No.2?', confirmTitle: 'Delete'});
  });

  expect(onFirstAnswer).toHaveBeenCalledWith(false);
});
