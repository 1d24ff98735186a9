import {createMemoryFileSystem} from '../../../../test/fakes/createMemoryFileSystem.js';
import {buildJpeg} from '../../../../test/helpers/buildSavedPhoto.js';
import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {
  addDraft,
  createStoreWithPoint,
} from '../../../../test/helpers/photoDrafts.js';
import {flushStore} from '../persistence/flushStore.js';
import {compositeDraft, saveDraft} from '../photoDrafts/photoDraftThunks.js';
import {verifyPhotos} from '../photos/verifyPhotos.js';
import {loadSketchGraphic} from '../sketches/loadSketchGraphic.js';
import {storeUserSketch} from '../sketches/sketchThunks.js';

async function restartInMovedDirectory({services, store}) {
  await store.dispatch(flushStore());
  const fileSystem = createMemoryFileSystem({rootUri: 'file:///moved'});
  for (const [uri, bytes] of services.fileSystem.files) {
    fileSystem.files.set(uri.replace('file:///app', 'file:///moved'), bytes);
  }
  return createTestStore({services: {...services, fileSystem}});
}

describe('after the documents directory moves', () => {
  test('a saved photo verifies', async () => {
    const phone = await createStoreWithPoint();
    const draft = await addDraft(phone);
    const image = await phone.store.dispatch(compositeDraft(draft));
    await phone.store.dispatch(saveDraft(draft, image));

    const {store} = await restartInMovedDirectory(phone);

    const {photos} = store.getState().items[phone.item.id];
    expect(await store.dispatch(verifyPhotos({photos}))).toMatchObject([
      {tamperState: 'ok'},
    ]);
  });

  test('a stored sketch opens', async () => {
    const phone = await createTestStore();
    const uri = phone.services.fileSystem.getTemporaryUri('picked.jpg');
    await phone.services.fileSystem.writeFile(uri, buildJpeg());
    const {id} = await phone.store.dispatch(
      storeUserSketch({uri, source: 'library', title: 'Ditch'}),
    );

    const {services, store} = await restartInMovedDirectory(phone);

    const sketch = store.getState().sketches[id];
    expect(await loadSketchGraphic(services, sketch)).toMatchObject({
      uri: `file:///moved/documents/sketches/${id}.jpg`,
    });
  });
});
