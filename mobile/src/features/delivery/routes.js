import {DeliveryScreen} from './DeliveryScreen.js';

export const deliveryRoutes = [{name: 'Delivery', component: DeliveryScreen}];
