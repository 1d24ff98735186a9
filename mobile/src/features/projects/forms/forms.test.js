import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildProjectData} from '../../../../../test/helpers/builders.js';
import {getButton, pressButtons} from '../../../../../test/helpers/controls.js';
import {listKeyNames} from '../../../../../test/helpers/keypad.js';
import {advanceTime, renderApp} from '../../../../../test/helpers/renderApp.js';
import {
  sketchDeleted,
  sketchStored,
} from '../../../store/sketches/sketchesSlice.js';

const listRecords = (store, tableName) =>
  Object.values(store.getState()[tableName]);

describe('project form', () => {
  const renderProjectForm = () => renderApp({route: ['ProjectForm', {}]});
  const typeName = name =>
    fireEvent.changeText(screen.getByLabelText('Project name'), name);

  test('stores a name converted from kana once', async () => {
    const {store, user} = await renderProjectForm();

    ['ほ', 'ほそう', 'ほそうこう', '舗装工'].forEach(typeName);
    await user.press(getButton('Create project'));

    expect(listRecords(store, 'projects')).toMatchObject([{name: '舗装工'}]);
  });

  test('checks the length of the name on save', async () => {
    const {user} = await renderProjectForm();

    typeName('あ'.repeat(81));
    await user.press(getButton('Create project'));

    expect(screen.getByText('Use 80 characters or fewer.')).toBeVisible();
  });

  test('makes one project of a double tap', async () => {
    const {store} = await renderProjectForm();
    typeName('Road Repair');
    const createButton = getButton('Create project');

    fireEvent.press(createButton);
    fireEvent.press(createButton);
    await advanceTime();

    expect(listRecords(store, 'projects')).toHaveLength(1);
  });

  test('stores the picked start date', async () => {
    const {store} = await renderProjectForm();
    jest.setSystemTime(new Date(2027, 0, 31));
    typeName('Road Repair');

    await pressButtons(
      'Start date',
      'Next month',
      '15 Feb 2027',
      'Create project',
    );

    expect(listRecords(store, 'projects')).toMatchObject([
      {startDate: '2027-02-15'},
    ]);
  });

  test('asks before it discards typed text', async () => {
    const {user} = await renderProjectForm();
    typeName('Road Repair');

    await user.press(getButton('Back'));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('work type form', () => {
  const projectData = buildProjectData();
  const projectId = projectData.project.id;

  function renderWithPickedSketch() {
    const sketch = {
      id: 'u-ditch',
      title: 'U-shaped ditch',
      imageUri: 'sketches/u-ditch.json',
    };
    const measuredItems = [
      {name: 'Elevation ▽', unit: 'm'},
      {name: 'Evenness', unit: 'mm'},
    ];
    return renderApp({
      projectData,
      actions: [sketchStored(sketch)],
      route: [
        'WorkTypeForm',
        {projectId, pickedSketch: {...sketch, measuredItems}},
      ],
    });
  }

  test('clears the name that a removed sketch filled in', async () => {
    await renderWithPickedSketch();

    await pressButtons('Remove sketch');

    expect(screen.getByLabelText('Work type name')).toHaveDisplayValue('');
  });

  test('drops a picked sketch that is then deleted', async () => {
    const {store} = await renderWithPickedSketch();

    await act(async () => store.dispatch(sketchDeleted('u-ditch')));

    expect(screen.queryByRole('checkbox', {name: 'Evenness'})).toBeNull();
  });

  test('adds the measured items of a picked sketch', async () => {
    const {store} = await renderWithPickedSketch();

    await pressButtons('Save and continue');

    expect(listRecords(store, 'items')).toMatchObject([
      {name: 'Elevation ▽', unit: 'm', sketchId: 'u-ditch'},
      {name: 'Evenness', unit: 'mm', sketchId: 'u-ditch'},
    ]);
  });

  test('refuses a copy with the name of its source', async () => {
    const workTypeId = projectData.workTypes[0].id;
    const {user} = await renderApp({
      projectData,
      route: ['WorkTypeForm', {projectId, workTypeId, isCopy: true}],
    });

    await user.press(getButton('Save'));

    expect(screen.getByText(/already in use/)).toBeVisible();
  });
});

describe('item form', () => {
  async function renderItemForm(itemFields) {
    const projectData = buildProjectData({items: [itemFields]});
    const [{id: itemId, workTypeId}] = projectData.items;
    return renderApp({projectData, route: ['ItemForm', {workTypeId, itemId}]});
  }

  async function enterBound(user, label, text) {
    for (const name of [label, ...listKeyNames(text), 'Done']) {
      await user.press(getButton(name));
    }
  }

  test('takes a lower bound of −45 from on-screen keys', async () => {
    const {store, user} = await renderItemForm({});

    await user.press(screen.getByRole('radio', {name: 'At least'}));
    await enterBound(user, 'Minimum', '-45');
    await user.press(getButton('Save'));

    expect(listRecords(store, 'items')).toMatchObject([{standardMin: '-45'}]);
  });

  test('refuses a minimum above the maximum', async () => {
    const {user} = await renderItemForm({standardMin: '0', standardMax: '5'});

    await enterBound(user, 'Minimum', '9');
    await user.press(getButton('Save'));

    expect(screen.getByText('The minimum is above the maximum.')).toBeVisible();
  });

  test('asks for the unit of the standard of an item in metres', async () => {
    const {user} = await renderItemForm({standardMin: '-40'});

    await user.press(screen.getByRole('radio', {name: 'm'}));
    await user.press(getButton('Save'));

    expect(screen.getByText(/Choose the unit that the standard/)).toBeVisible();
  });

  test('converts the standard when its unit changes', async () => {
    const {user} = await renderItemForm({
      unit: 'm',
      differenceUnit: 'mm',
      standardMin: '-0.040',
      standardMax: '0.040',
    });

    await user.press(screen.getByRole('radio', {name: 'm', checked: false}));

    expect(screen.getByText('Pass range: ±0.040 m')).toBeVisible();
  });

  test('warns of a standard that fails the design value', async () => {
    await renderItemForm({standardMin: '45'});

    expect(screen.getByText(/exactly on the design would fail/)).toBeVisible();
  });

  test('locks the unit once the item has values', async () => {
    await renderItemForm({points: [{designValue: '500'}]});

    expect(screen.getByRole('radio', {name: 'cm'})).toBeDisabled();
  });
});
