import {AlbumScreen} from './AlbumScreen.js';
import {PhotoDetailScreen} from './PhotoDetailScreen.js';

export const ledgerRoutes = [
  {name: 'Album', component: AlbumScreen},
  {
    name: 'PhotoDetail',
    component: PhotoDetailScreen,
    // From iOS 26 a swipe anywhere goes back, which would take the swipe to the previous photo.
    options: {fullScreenGestureEnabled: false},
  },
];
