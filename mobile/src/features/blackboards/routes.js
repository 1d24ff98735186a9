import {BlackboardScreen} from './BlackboardScreen.js';
import {CustomBlackboardScreen} from './custom/CustomBlackboardScreen.js';

// On iOS a back swipe from anywhere but the edge would take the drag of a field.
const options = {fullScreenGestureEnabled: false};

export const blackboardRoutes = [
  {name: 'Blackboard', component: BlackboardScreen, options},
  {name: 'CustomBlackboard', component: CustomBlackboardScreen, options},
];
