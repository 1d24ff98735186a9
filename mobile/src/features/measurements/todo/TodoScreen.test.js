import {screen} from '@testing-library/react-native';

import {buildProjectData} from '../../../../../test/helpers/builders.js';
import {
  pressButtons,
  pressControls,
} from '../../../../../test/helpers/controls.js';
import {
  getActiveCell,
  typeValue,
} from '../../../../../test/helpers/measurementScreens.js';
import {renderApp} from '../../../../../test/helpers/renderApp.js';

const FAILED_ROW_NAME = 'Width w · No.1';

function renderTodo(filter) {
  const points = [
    {designValue: '500'},
    {designValue: '500', actualValue: '480'},
  ];
  const projectData = buildProjectData({items: [{standardMin: '-10', points}]});
  return renderApp({
    projectData,
    route: ['Todo', {projectId: projectData.project.id, filter}],
  });
}

test('a row opens its sheet at its point', async () => {
  await renderTodo('failed');

  await pressButtons(FAILED_ROW_NAME);

  expect(getActiveCell()).toHaveAccessibleName('No.1 · Actual');
});

test('a corrected point has left the list on return', async () => {
  await renderTodo('failed');
  await pressButtons(FAILED_ROW_NAME);
  await typeValue('498');

  await pressButtons('Back');

  expect(screen.getByText('No failed points')).toBeVisible();
});

test('a filter switches the list', async () => {
  await renderTodo('unmeasured');

  await pressControls('radio', 'Failed 1');

  expect(screen.getByRole('button', {name: FAILED_ROW_NAME})).toBeVisible();
});
