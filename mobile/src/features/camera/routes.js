import {CameraScreen} from './CameraScreen.js';

export const cameraRoutes = [
  {
    name: 'Camera',
    component: CameraScreen,
    // Swiping back would conflict with dragging the board, and could drop an unsaved photo.
    options: {animation: 'fade', gestureEnabled: false, orientation: 'default'},
  },
];
