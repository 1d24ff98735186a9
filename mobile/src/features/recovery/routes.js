import {UnrecordedPhotosScreen} from './UnrecordedPhotosScreen.js';

export const recoveryRoutes = [
  {name: 'UnrecordedPhotos', component: UnrecordedPhotosScreen},
];
