import {fireEvent, screen} from '@testing-library/react-native';

import {addPointPhotoRecords} from '../../../../test/helpers/addPhotoRecords.js';
import {buildProjectData} from '../../../../test/helpers/builders.js';
import {pressButtons} from '../../../../test/helpers/controls.js';
import {enterActualValue} from '../../../../test/helpers/pointActions.js';
import {advanceTime, renderApp} from '../../../../test/helpers/renderApp.js';
import {addProject} from '../../store/projects/creationThunks.js';
import {selectProjectItems} from '../../store/projects/projectSelectors.js';
import {updateRecoveryFiles} from '../../store/recovery/recoveryThunks.js';

const projectData = buildProjectData({
  items: [
    {
      standardMin: '-10',
      points: [
        {designValue: '500', actualValue: '496'},
        {designValue: '500', actualValue: '480'},
        {designValue: '500'},
      ],
    },
    {name: 'Thickness t'},
  ],
});
addPointPhotoRecords(projectData);
const projectId = projectData.project.id;
const [width] = projectData.items;

describe('project list', () => {
  test('shows the progress of a project', async () => {
    await renderApp({projectData});

    expect(screen.getByRole('button', {name: 'Road Repair'})).toHaveTextContent(
      /1 work type.*2 of 3 points measured.*1 failed/,
    );
  });

  test.each([
    ['sheet', {name: 'Sheet', params: {pointId: width.points[2].id}}],
    ['station', {name: 'Station', params: {stationLabel: 'No.2'}}],
  ])('continues at the last point of a %s', async (mode, expectedRoute) => {
    const {navigationRef} = await renderApp({
      projectData,
      actions: [enterActualValue(width.points[2], '501', mode)],
    });

    await pressButtons('Continue');

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('opens the project once on a double tap of Continue', async () => {
    const {navigationRef} = await renderApp({
      projectData,
      actions: [enterActualValue(width.points[2], '501')],
    });
    const continueButton = screen.getByRole('button', {name: 'Continue'});

    fireEvent.press(continueButton);
    fireEvent.press(continueButton);
    await advanceTime();

    expect(navigationRef.getRootState().routes).toMatchObject([
      {name: 'ProjectList'},
      {name: 'Project'},
      {name: 'Sheet'},
    ]);
  });

  test('finds a project by full-width text', async () => {
    const names = ['Lot 1', 'Lot 2', 'Lot 3', 'Lot 4', 'Lot 5', 'Lot 6'];
    await renderApp({actions: names.map(name => addProject({name}))});

    fireEvent.changeText(screen.getByLabelText('Search projects'), 'ＬＯＴ ４');

    expect(screen.getByText(/^Lot/)).toHaveTextContent('Lot 4');
  });

  test('names the photos before it deletes a project', async () => {
    await renderApp({projectData});

    await pressButtons('Actions for Road Repair', 'Delete project');

    expect(
      screen.getByText('Delete “Road Repair” and its 3 photos?'),
    ).toBeOnTheScreen();
  });

  test('warns before it deletes a project that changed since its backup', async () => {
    await renderApp({
      projectData: buildProjectData({
        project: {lastBackedUpAt: '2020-01-01T00:00:00.000Z'},
      }),
    });

    await pressButtons('Actions for Road Repair', 'Delete project');

    expect(screen.getByText(/has changed since then/)).toBeOnTheScreen();
  });

  test('neither lists a deleted project nor offers to restore it', async () => {
    await renderApp({
      projectData,
      actions: [updateRecoveryFiles([projectId])],
    });

    await pressButtons('Actions for Road Repair', 'Delete project');
    await pressButtons('Delete');

    await screen.findByText('Create your first project');
    expect(screen.queryByText(/Road Repair/)).toBeNull();
  });
});

describe('project screen', () => {
  const renderProject = actions =>
    renderApp({projectData, actions, route: ['Project', {projectId}]});

  test.each([
    ['Points 3', 'unmeasured'],
    ['Failed 1', 'failed'],
    ['Photos 3', 'unphotographed'],
  ])('opens from the tile %s the %s points', async (tileLabel, filter) => {
    const {navigationRef} = await renderProject();

    await pressButtons(tileLabel);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Todo',
      params: {filter},
    });
  });

  test('counts the points whose value changed since their photo', async () => {
    await renderProject([enterActualValue(width.points[0], '497')]);

    expect(screen.getByText('1 point needs a new photo.')).toBeVisible();
  });

  test('reorders items', async () => {
    const {store} = await renderProject();

    await pressButtons('Actions for Width w', 'Reorder items');
    await pressButtons('Move Width w down');

    expect(selectProjectItems(store.getState(), projectId)).toMatchObject([
      {name: 'Thickness t'},
      {name: 'Width w'},
    ]);
  });

  test('shows the empty state after its only work type is deleted', async () => {
    await renderProject();

    await pressButtons('Actions for Subbase course', 'Delete work type');
    await pressButtons('Delete');

    expect(await screen.findByText('Add the first work type')).toBeVisible();
  });
});
