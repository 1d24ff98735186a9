import {screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {createFakeServices} from '../../../../test/fakes/createFakeServices.js';
import {
  openItemBlackboard,
  openStationBlackboard,
} from '../../../../test/helpers/blackboardScreens.js';
import {
  pressButtons,
  pressControls,
} from '../../../../test/helpers/controls.js';
import {advanceTime} from '../../../../test/helpers/renderApp.js';

const BLACK_BOARD_EDITS = {
  boardColor: 'black',
  textColor: '#FFFFFF',
  sketchBox: {},
  fields: {},
};

const SKETCH_LEFT_ITEM = {blackboardTemplateId: 'sketch-left'};
const EDITED_ITEM = {...SKETCH_LEFT_ITEM, blackboardEdits: BLACK_BOARD_EDITS};

const getItem = ({store}) => store.getState().items.width;

describe('templates', () => {
  test('stores the chosen template on the item', async () => {
    const app = await openItemBlackboard();

    await pressControls('radio', 'Whiteboard');
    await pressButtons('Use this blackboard');

    expect(getItem(app).blackboardTemplateId).toBe('whiteboard');
  });

  test('asks before another template replaces saved edits', async () => {
    await openItemBlackboard({item: EDITED_ITEM});

    await pressControls('radio', 'Whiteboard');
    await pressButtons('Use this blackboard');

    expect(
      screen.getByText('Your changes to “Sketch left” will be lost.'),
    ).toBeOnTheScreen();
  });

  test('keeps the edits while another template is tried', async () => {
    const app = await openItemBlackboard({
      item: EDITED_ITEM,
    });

    await pressControls('radio', 'Whiteboard', 'Sketch left');
    await pressButtons('Use this blackboard');

    expect(getItem(app).blackboardEdits).toEqual(BLACK_BOARD_EDITS);
  });

  test('opens the sketch picker for the item', async () => {
    const {navigationRef} = await openItemBlackboard();

    await pressButtons('Choose sketch');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'SketchPicker',
      params: {itemId: 'width'},
    });
  });

  test('loads the font again on Retry', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.blackboardFont, 'loadFont')
      .mockRejectedValueOnce(new Error('Font file is unreadable'));
    await openItemBlackboard({services});

    await pressButtons('Retry');

    expect(screen.getByRole('radio', {name: 'Values only'})).toBeChecked();
  });
});

describe('editor', () => {
  async function openEditor(item) {
    const app = await openItemBlackboard({
      item: {...SKETCH_LEFT_ITEM, ...item},
    });
    await pressControls('tab', 'Edit layout');
    return app;
  }

  async function saveEdits(app) {
    await pressButtons('Save layout');
    return getItem(app).blackboardEdits;
  }

  test.each([
    ['radio', 'Orange text', {color: '#FF9F43'}],
    ['radio', 'Centre', {align: 'center'}],
    ['button', 'Font size: decrease', {fontSize: 22}],
    ['button', 'Move left', {x: 180}],
    ['button', 'Width: decrease', {width: 200}],
  ])('saves the change of the %s “%s”', async (role, name, expectedChanges) => {
    const app = await openEditor();

    await pressControls(role, name);

    expect((await saveEdits(app)).fields).toEqual({
      actualValue: expectedChanges,
    });
  });

  test('stops a dragged field at the frame', async () => {
    const app = await openEditor();

    fireGestureHandler(getByGestureTestId('drag-date'), [
      {state: State.ACTIVE},
      {state: State.ACTIVE, translationX: 0, translationY: -5000},
    ]);
    await advanceTime();

    expect((await saveEdits(app)).fields).toEqual({date: {y: 8}});
  });

  test('undoes only the last change', async () => {
    const app = await openEditor();
    await pressControls('radio', 'Black', 'Orange text');

    await pressButtons('Undo');

    expect(await saveEdits(app)).toEqual(BLACK_BOARD_EDITS);
  });

  test('resets saved edits', async () => {
    const app = await openEditor(EDITED_ITEM);

    await pressButtons('Reset');

    expect(await saveEdits(app)).toBeNull();
  });

  test('asks before unsaved edits are discarded', async () => {
    await openEditor();
    await pressControls('radio', 'Black');

    await pressButtons('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('names the fields whose texts overlap', async () => {
    await openEditor({
      blackboardEdits: {...BLACK_BOARD_EDITS, fields: {date: {y: 8}}},
    });

    expect(screen.getByText('Text overlaps: Project, Date')).toBeOnTheScreen();
  });

  test('names a character that the font lacks', async () => {
    await openEditor({name: 'Pipe ⌀'});

    expect(screen.getByText('The blackboard cannot draw ⌀')).toBeOnTheScreen();
  });
});

describe('station', () => {
  test('says that 9 items overflow the longest table', async () => {
    await openStationBlackboard({itemCount: 9});

    expect(
      screen.getByText(/^9 items share the space of 8 rows/),
    ).toBeOnTheScreen();
  });

  test('stores a choice of at most 8 items', async () => {
    const {store} = await openStationBlackboard({itemCount: 10});
    await pressButtons('Choose items');

    await pressControls('checkbox', 't1', 't9', 't10');
    await pressButtons('Save');

    expect(store.getState().workTypes.culvert.stationItemIds.join()).toBe(
      't2,t3,t4,t5,t6,t7,t8,t9',
    );
  });

  test('offers to add an item to an empty work type', async () => {
    await openStationBlackboard({itemCount: 0});

    expect(screen.getByRole('button', {name: 'Add item'})).toBeOnTheScreen();
  });
});
