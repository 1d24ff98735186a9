import {
  buildPhoto,
  buildProjectData,
} from '../../../../test/helpers/builders.js';
import {projectDataStored} from '../projects/projectActions.js';
import {rootReducer} from '../rootReducer.js';
import {selectTodoGroups} from './pointSelectors.js';

const projectId = 'road';

/** No.0 is finished, No.1 changed after its photo, No.2 failed and No.3 unmeasured. A second item is empty. */
function buildState() {
  const points = ['496', '503', '480', null].map(actualValue => ({
    designValue: '500',
    actualValue,
  }));
  const projectData = buildProjectData({
    project: {id: projectId},
    items: [{standardMin: '-10', points}, {name: 'Thickness t'}],
  });
  const [item] = projectData.items;
  const photographedPoints = [
    item.points[0],
    {...item.points[1], actualValue: '530'},
  ];
  item.photos = photographedPoints.map(point =>
    buildPhoto({entries: [{item, point}]}),
  );
  return rootReducer(undefined, projectDataStored(projectData));
}

test.each([
  ['unmeasured', ['No.3']],
  ['unphotographed', ['No.2', 'No.3']],
  ['failed', ['No.2']],
  ['outdated', ['No.1']],
])('the %s filter lists one group of %j', (filter, expected) => {
  const groups = selectTodoGroups(buildState(), projectId, filter);

  const labelGroups = groups.map(({entries}) =>
    entries.map(({point}) => point.label),
  );
  expect(labelGroups).toEqual([expected]);
});
