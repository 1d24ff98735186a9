import {signInAs} from '../../../../test/helpers/accountActions.js';
import {buildProjectData} from '../../../../test/helpers/builders.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {selectUser} from './accountSlice.js';
import {signOutUser} from './accountThunks.js';
import {callWithSession} from './callWithSession.js';

const UNAUTHORIZED_ERROR = Object.assign(new Error(), {status: 401});

let services;
let store;

beforeEach(async () => {
  ({services, store} = await createTestStore({
    projectData: buildProjectData(),
    actions: [signInAs('engineer')],
  }));
});

const getUser = () => selectUser(store.getState());

function sendFailingRequest(
  sendRequest = () => Promise.reject(UNAUTHORIZED_ERROR),
) {
  return expect(store.dispatch(callWithSession(sendRequest))).rejects.toThrow();
}

test('keeps the token out of the stored state', async () => {
  expect(JSON.stringify(store.getState())).not.toContain(
    await services.tokenStore.getToken(),
  );
});

test('signs out on a 401', async () => {
  await sendFailingRequest();

  expect(getUser()).toBeNull();
  expect(await services.tokenStore.getToken()).toBeNull();
});

test('keeps local data on a 401', async () => {
  const {projects, items} = store.getState();

  await sendFailingRequest();

  expect(store.getState()).toMatchObject({projects, items});
});

test('stays signed in after any other failure', async () => {
  await sendFailingRequest(() =>
    Promise.reject(Object.assign(new Error(), {status: 500})),
  );

  expect(getUser()).not.toBeNull();
});

test('ignores a 401 for a session that has since been replaced', async () => {
  await sendFailingRequest(async () => {
    await store.dispatch(signInAs('engineer'));
    throw UNAUTHORIZED_ERROR;
  });

  expect(getUser()).not.toBeNull();
});

test('signs out when the token is missing, as on a restored phone', async () => {
  await services.tokenStore.deleteToken();

  await sendFailingRequest(jest.fn());

  expect(getUser()).toBeNull();
});

test('revokes the session on sign-out', async () => {
  const token = await services.tokenStore.getToken();

  await store.dispatch(signOutUser());

  await expect(
    services.api.sketches.downloadPack({token}),
  ).rejects.toMatchObject({status: 401});
});

test('signs out while offline', async () => {
  services.api.failure = 'offline';

  await store.dispatch(signOutUser());

  expect(getUser()).toBeNull();
});
