import {buildProjectData} from './builders.js';
import {renderApp} from './renderApp.js';

const POINTS = [{designValue: '500', actualValue: '496'}];

/** Opens the blackboard of the item `width`. The other options are renderApp's. */
export function openItemBlackboard({item, ...options} = {}) {
  return renderApp({
    projectData: buildProjectData({
      items: [{id: 'width', points: POINTS, ...item}],
    }),
    route: ['Blackboard', {itemId: 'width'}],
    ...options,
  });
}

/** Opens the blackboard of the work type `culvert`, whose items have the ids and names t1, t2, ... */
export function openStationBlackboard({itemCount, ...options}) {
  const names = Array.from({length: itemCount}, (_, index) => `t${index + 1}`);
  const items = names.map(name => ({id: name, name, points: POINTS}));
  return renderApp({
    projectData: buildProjectData({workTypes: [{id: 'culvert', items}]}),
    route: ['Blackboard', {workTypeId: 'culvert'}],
    ...options,
  });
}
