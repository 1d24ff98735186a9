import {signInAs} from '../../../../test/helpers/accountActions.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {selectSketchPack} from './sketchPackSlice.js';
import {syncSketchPack} from './syncSketchPack.js';

let services;
let firstPack;

beforeEach(async () => {
  ({services} = await createTestStore({
    actions: [signInAs('unlicensed'), syncSketchPack()],
  }));
  firstPack = services.api.sketchPack;
  services.api.sketchPack = {version: 2, sketches: firstPack.sketches.slice(1)};
});

async function getSketchesAfterRestart() {
  const {store} = await createTestStore({
    services,
    actions: [syncSketchPack()],
  });
  return selectSketchPack(store.getState()).sketches;
}

test('replaces the pack with a newer one', async () => {
  expect(await getSketchesAfterRestart()).toEqual(
    services.api.sketchPack.sketches,
  );
});

test.each(['offline', 'serverError'])(
  'keeps the stored pack when the download fails with %s',
  async failure => {
    services.api.failure = failure;

    expect(await getSketchesAfterRestart()).toEqual(firstPack.sketches);
  },
);

test('keeps the stored pack when the newer one is only partly written', async () => {
  const {writeFile} = services.fileSystem;
  jest
    .spyOn(services.fileSystem, 'writeFile')
    .mockImplementationOnce(async (uri, text) => {
      await writeFile(uri, text.slice(0, 100));
      throw new Error('No space left on device');
    });
  await getSketchesAfterRestart();
  services.api.failure = 'offline';

  expect(await getSketchesAfterRestart()).toEqual(firstPack.sketches);
});

test('downloads the pack again when its file is unreadable', async () => {
  services.api.sketchPack = firstPack;
  await services.fileSystem.writeFile(
    services.fileSystem.getDocumentUri('sketch-pack.json'),
    '{"pa',
  );

  expect(await getSketchesAfterRestart()).toEqual(firstPack.sketches);
});
