import {findElement} from '../../../test/helpers/blackboards.js';
import {BOARD_COLORS, changeBoardColor} from './boardColors.js';
import {applyBlackboardEdits, extractBlackboardEdits} from './edits.js';
import {
  changeAllTextColors,
  changeFontSize,
  removeElement,
  updateElement,
} from './elements.js';
import {blackboardEditsSchema} from './schemas.js';
import {findBuiltInTemplate} from './templates/index.js';

const template = findBuiltInTemplate('sketch-left');
const field = findElement(template, 'actualValue');
const {orange} = BOARD_COLORS.green.textColors;

describe('editing', () => {
  test('stops a moved field at the frame', () => {
    const draft = updateElement(template, field, {x: -100, y: 1000});

    expect(findElement(draft, field.key)).toMatchObject({
      x: 8,
      y: 292 - field.height,
    });
  });

  test('keeps a resized field at the minimum size', () => {
    const draft = updateElement(template, field, {width: 0});

    expect(findElement(draft, field.key).width).toBe(20);
  });

  test('keeps a moved rule without thickness', () => {
    const draft = updateElement(template, findElement(template, 'rule-0'), {
      y: 60,
    });

    expect(findElement(draft, 'rule-0')).toMatchObject({y: 60, height: 0});
  });

  test('makes a field tall enough for a larger font', () => {
    const draft = changeFontSize(template, field, 40);

    expect(findElement(draft, field.key)).toMatchObject({
      fontSize: 40,
      height: 45,
    });
  });

  test('colours the labels and all values at once', () => {
    const {textColor, fields} = changeAllTextColors(template, orange);

    expect(new Set([textColor, ...fields.map(({color}) => color)])).toEqual(
      new Set([orange]),
    );
  });

  test('darkens the text for a white board', () => {
    const {black, red} = BOARD_COLORS.white.textColors;

    const draft = changeBoardColor(template, 'white');

    expect(draft.textColor).toBe(black);
    expect(findElement(draft, field.key).color).toBe(red);
  });
});

describe('stored edits', () => {
  function buildDraft() {
    let draft = updateElement(template, field, {
      x: 20,
      fontSize: 18,
      color: orange,
      align: 'center',
    });
    draft = updateElement(draft, findElement(draft, 'sketch'), {width: 100});
    return changeBoardColor(draft, 'white');
  }

  test('are null for an unchanged template', () => {
    expect(extractBlackboardEdits(template, template)).toBeNull();
  });

  test('hold only the changed properties', () => {
    const draft = updateElement(template, field, {x: 20});

    expect(extractBlackboardEdits(template, draft).fields).toEqual({
      actualValue: {x: 20},
    });
  });

  test('reproduce the draft', () => {
    const edits = extractBlackboardEdits(template, buildDraft());

    expect(applyBlackboardEdits(template, edits)).toEqual(buildDraft());
  });

  test('pass their schema unchanged', () => {
    const edits = extractBlackboardEdits(template, buildDraft());

    expect(blackboardEditsSchema.parse(edits)).toEqual(edits);
  });

  test('do not bring back a field that was removed from the template', () => {
    const edits = extractBlackboardEdits(template, buildDraft());

    const result = applyBlackboardEdits(removeElement(template, field), edits);

    expect(findElement(result, field.key)).toBeUndefined();
  });
});
