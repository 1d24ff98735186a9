import {ImportPointsScreen} from './import/ImportPointsScreen.js';
import {GeneratePointsScreen} from './points/GeneratePointsScreen.js';
import {PointOrderScreen} from './points/PointOrderScreen.js';
import {SheetScreen} from './sheet/SheetScreen.js';
import {StationScreen} from './station/StationScreen.js';
import {TodoScreen} from './todo/TodoScreen.js';

// A glove that slides on a key must not swipe the screen away. The edge swipe still works.
const KEYPAD_SCREEN_OPTIONS = {fullScreenGestureEnabled: false};

export const measurementRoutes = [
  {name: 'Sheet', component: SheetScreen, options: KEYPAD_SCREEN_OPTIONS},
  {name: 'Station', component: StationScreen, options: KEYPAD_SCREEN_OPTIONS},
  {name: 'GeneratePoints', component: GeneratePointsScreen},
  {name: 'ImportPoints', component: ImportPointsScreen},
  {name: 'PointOrder', component: PointOrderScreen},
  {name: 'Todo', component: TodoScreen},
];
