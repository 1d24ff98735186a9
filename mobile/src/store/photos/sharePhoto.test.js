import {createTestStore} from '../../../../test/helpers/createTestStore.js';
import {buildProjectWithFiles} from '../../../../test/helpers/photoFiles.js';
import {sharePhoto} from './sharePhoto.js';

test('names a photo taken at 08:30 JST on 8 January after the 8th', async () => {
  const project = await buildProjectWithFiles();
  const {services, store} = await createTestStore(project);
  const photo = {...project.photos[0], takenAt: '2027-01-08T08:30:00+09:00'};

  await store.dispatch(sharePhoto(photo));

  expect(services.sharing.sharedFiles).toMatchObject([
    {name: 'No.0 Subbase course Width w 2027-01-08.jpg'},
  ]);
});
