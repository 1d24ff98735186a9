import {fireEvent, screen} from '@testing-library/react-native';

import {setLicenseStatus} from '../../../../../test/helpers/accountActions.js';
import {buildCustomTemplate} from '../../../../../test/helpers/blackboards.js';
import {
  openItemBlackboard,
  openStationBlackboard,
} from '../../../../../test/helpers/blackboardScreens.js';
import {pressButtons} from '../../../../../test/helpers/controls.js';
import {
  customBlackboardStored,
  selectCustomBlackboards,
} from '../../../store/customBlackboards/customBlackboardsSlice.js';

const storedTemplate = buildCustomTemplate();

const listTemplates = ({store}) => selectCustomBlackboards(store.getState());

function openWithStoredTemplate(licenseStatus) {
  return openItemBlackboard({
    item: {blackboardTemplateId: storedTemplate.id},
    actions: [
      setLicenseStatus(licenseStatus),
      customBlackboardStored(storedTemplate),
    ],
  });
}

async function submitName(label, name) {
  fireEvent.changeText(screen.getByLabelText(label), name);
  await pressButtons('Save');
}

async function saveNewTemplate(name) {
  await pressButtons('Save blackboard');
  await submitName('Blackboard name', name);
}

describe('a new custom blackboard', () => {
  const actions = [setLicenseStatus('active')];

  test('is built from a blank board', async () => {
    const app = await openItemBlackboard({actions});
    await pressButtons('Custom blackboard', 'Start blank');

    await pressButtons(
      'Add',
      'Actual',
      'Add',
      'Vertical line',
      'Add',
      'Sketch',
      'Add',
      'Field you type',
    );
    await submitName('Field name', 'Weather');
    await saveNewTemplate('Night work');

    expect(listTemplates(app)).toMatchObject([
      {
        name: 'Night work',
        fields: [{key: 'actualValue'}, {label: 'Weather'}],
        rules: [{width: 0}],
        sketchBox: {width: 160},
      },
    ]);
  });

  test('becomes the item’s blackboard', async () => {
    await openItemBlackboard({actions});
    await pressButtons('Custom blackboard', 'Start from the selected template');

    await saveNewTemplate('Night work');

    expect(screen.getByRole('radio', {name: 'Night work'})).toBeChecked();
  });

  test('gets a measured value as a table column for a station', async () => {
    await openStationBlackboard({itemCount: 3, actions});

    await pressButtons('Custom blackboard', 'Start blank', 'Add', 'Actual');

    expect(screen.getByRole('switch', {name: 'Table column'})).toBeChecked();
  });
});

describe('a stored custom blackboard', () => {
  let app;

  beforeEach(async () => {
    app = await openWithStoredTemplate('active');
    await pressButtons('Actions for Site board');
  });

  test('has a field renamed', async () => {
    await pressButtons('Edit fields and lines', 'Rename field');

    await submitName('Field name', 'As built');
    await pressButtons('Save blackboard');

    expect(listTemplates(app)[0].fields).toContainEqual(
      expect.objectContaining({key: 'actualValue', label: 'As built'}),
    );
  });

  test('has a field removed', async () => {
    await pressButtons(
      'Edit fields and lines',
      'Date',
      'Remove “Date”',
      'Save blackboard',
    );

    expect(listTemplates(app)[0].fields.map(({key}) => key)).not.toContain(
      'date',
    );
  });

  test('grows to hold a further field', async () => {
    await pressButtons(
      'Edit fields and lines',
      'Board height: increase',
      'Add',
      'Result',
      'Save blackboard',
    );

    expect(listTemplates(app)[0].fields.at(-1)).toMatchObject({
      key: 'judgement',
      y: 292,
    });
  });

  test('is renamed', async () => {
    await pressButtons('Rename');

    await submitName('Blackboard name', '夜間用');

    expect(listTemplates(app)).toEqual([{...storedTemplate, name: '夜間用'}]);
  });

  test('is duplicated', async () => {
    await pressButtons('Duplicate', 'Save');

    expect(listTemplates(app).map(({name}) => name)).toEqual([
      'Site board copy',
      'Site board',
    ]);
  });

  test('is replaced by a built-in board once deleted', async () => {
    await pressButtons('Delete', 'Delete');

    expect(screen.getByRole('radio', {name: 'Values only'})).toBeChecked();
  });
});

describe('with an expired license', () => {
  beforeEach(() => openWithStoredTemplate('expired'));

  test('lists the custom blackboard as locked', () => {
    expect(screen.getByRole('radio', {name: 'Site board'})).toBeDisabled();
  });

  test('says that photos use a built-in board', () => {
    expect(
      screen.getByText(/Photos use a built-in blackboard/),
    ).toBeOnTheScreen();
  });
});
