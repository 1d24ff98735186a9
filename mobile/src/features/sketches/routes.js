import {SketchCropScreen} from './crop/SketchCropScreen.js';
import {SketchPickerScreen} from './picker/SketchPickerScreen.js';
import {SketchCameraScreen} from './SketchCameraScreen.js';

export const sketchRoutes = [
  {name: 'SketchPicker', component: SketchPickerScreen},
  {name: 'SketchCamera', component: SketchCameraScreen},
  // On iOS the back swipe would take the drags of the left handles.
  {
    name: 'SketchCrop',
    component: SketchCropScreen,
    options: {gestureEnabled: false},
  },
];
