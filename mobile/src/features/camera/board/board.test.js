import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {
  renderCamera,
  setWindowOrientation,
} from '../../../../../test/helpers/cameraScreen.js';
import {pressButtons} from '../../../../../test/helpers/controls.js';
import {advanceTime} from '../../../../../test/helpers/renderApp.js';

const FRAME_SIZE = {width: 390, height: 520};

describe('the board', () => {
  async function capturePlacement({getLastRequest}) {
    await pressButtons('Take photo', 'Retake');
    return getLastRequest().board.placement;
  }

  /** `position` is in fractions of the frame, and `translation` in points. */
  async function fireGesture(testId, position, translation) {
    fireEvent(screen.getByTestId('photo-frame'), 'layout', {
      nativeEvent: {layout: FRAME_SIZE},
    });
    await advanceTime();
    const touch = {
      x: position.x * FRAME_SIZE.width,
      y: position.y * FRAME_SIZE.height,
      translationX: 0,
      translationY: 0,
    };
    act(() =>
      fireGestureHandler(getByGestureTestId(testId), [
        touch,
        touch,
        {...touch, ...translation},
      ]),
    );
    await advanceTime();
  }

  async function enterNotes(text) {
    await pressButtons('Blackboard tools', 'Values', /^Blackboard text/);
    fireEvent.changeText(screen.getByLabelText('Notes'), text);
    await pressButtons('Done');
  }

  test('is resized by a corner handle about the opposite corner', async () => {
    const camera = await renderCamera();
    const {x, y, width} = await capturePlacement(camera);

    await fireGesture(
      'board-pan',
      {x: x + width, y},
      {translationX: 40, translationY: -30},
    );

    const placement = await capturePlacement(camera);
    expect(placement.width).toBeGreaterThan(width);
    expect(placement.x).toBeCloseTo(x);
  });

  test.each([
    ['grows', 'Larger', 'width', 1],
    ['shrinks', 'Smaller', 'width', -1],
    ['moves right', 'Move to next corner', 'x', 1],
  ])('%s on %s', async (description, buttonName, key, expectedSign) => {
    const camera = await renderCamera();
    const initialPlacement = await capturePlacement(camera);

    await pressButtons('Blackboard tools', buttonName, 'Done');

    const placement = await capturePlacement(camera);
    expect(Math.sign(placement[key] - initialPlacement[key])).toBe(
      expectedSign,
    );
  });

  test('has one placement per orientation', async () => {
    const camera = await renderCamera();
    await pressButtons('Blackboard tools', 'Move to next corner', 'Done');
    const portraitPlacement = await capturePlacement(camera);

    setWindowOrientation('landscape');
    await pressButtons('Blackboard tools', 'Larger', 'Done');
    setWindowOrientation('portrait');

    expect(await capturePlacement(camera)).toEqual(portraitPlacement);
  });

  test('ignores a drag while it is locked', async () => {
    const camera = await renderCamera();
    const placement = await capturePlacement(camera);
    await pressButtons('Blackboard tools', 'Lock', 'Done');

    await fireGesture('board-pan', {x: 0.3, y: 0.8}, {translationY: -100});

    expect(await capturePlacement(camera)).toEqual(placement);
  });

  test('is left out of the photo while it is hidden', async () => {
    const {getLastRequest} = await renderCamera();

    await pressButtons('Blackboard tools', 'Hide', 'Done', 'Take photo');

    expect(getLastRequest().board).toBeNull();
  });

  test('takes a corrected actual value after a tap', async () => {
    const {getItem} = await renderCamera();

    await fireGesture('board-tap', {x: 0.3, y: 0.8});
    await pressButtons('5', '0', '3', 'Done');

    expect(getItem().points[0].actualValue).toBe('503');
    expect(screen.getByText('Pass +3')).toBeOnTheScreen();
  });

  test('offers to undo an overwritten actual value', async () => {
    const {getItem} = await renderCamera();
    await pressButtons('Blackboard tools', 'Values', '5', '0', '3', 'Done');

    await pressButtons('Undo');

    expect(getItem().points[0].actualValue).toBe('496');
  });

  test("keeps manual text in the photo's snapshot after the text changes", async () => {
    const {getPhotos} = await renderCamera({
      items: [{blackboardTemplateId: 'notes'}],
    });
    await enterNotes('Before backfill');
    await pressButtons('Take photo', 'Save and take another');

    await enterNotes('After backfill');

    expect(getPhotos()[0].blackboardSnapshot.manualTexts).toMatchObject([
      {text: 'Before backfill'},
    ]);
  });

  test('points out a character that the font lacks', async () => {
    await renderCamera({items: [{name: 'Pipe ⌀300'}]});

    expect(screen.getByText(/^The blackboard cannot show ⌀/)).toBeOnTheScreen();
  });
});
