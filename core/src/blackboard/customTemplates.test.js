import {
  buildCustomTemplate,
  findElement,
} from '../../../test/helpers/blackboards.js';
import {areBoxesOverlapping} from './boxes.js';
import {
  addBoundField,
  addManualField,
  addRule,
  addSketchBox,
  BLANK_TEMPLATE,
  changeLabelPosition,
  changeTableRowCount,
  convertToColumn,
  convertToSingleValue,
  createCustomTemplate,
  getMinimumBoardSize,
  renameField,
} from './customTemplates.js';
import {removeElement} from './elements.js';
import {getTableRowCount} from './resolveTemplate.js';
import {customBlackboardSchema} from './schemas.js';
import {getFieldLabel} from './terms.js';

const blankTemplate = createCustomTemplate(BLANK_TEMPLATE, {
  id: 'custom-1',
  name: 'Site board',
});
const oneFieldTemplate = addBoundField(blankTemplate, 'actualValue');
const field = findElement(oneFieldTemplate, 'actualValue');

function addColumn(template, key) {
  const extendedTemplate = addBoundField(template, key);
  return convertToColumn(extendedTemplate, findElement(extendedTemplate, key));
}

test('adds a field in free space', () => {
  const {fields} = addManualField(oneFieldTemplate, {
    key: 'weather',
    label: 'Weather',
  });

  expect(areBoxesOverlapping(fields[0], fields[1])).toBe(false);
});

test('gives the project name the width of the frame', () => {
  expect(addBoundField(blankTemplate, 'projectName').fields[0].width).toBe(384);
});

test('adds the sketch in free space', () => {
  const {sketchBox} = addSketchBox(oneFieldTemplate);

  expect(areBoxesOverlapping(sketchBox, field)).toBe(false);
});

test('narrows a new field to fit the space of a removed sketch', () => {
  const {sketchBox, ...template} = buildCustomTemplate();

  const {fields} = addBoundField({...template, sketchBox: null}, 'judgement');

  expect(fields.at(-1)).toMatchObject({...sketchBox, height: 36});
});

test('limits the board size to one that holds every element', () => {
  expect(getMinimumBoardSize(oneFieldTemplate)).toEqual({
    width: 240,
    height: 120,
  });
});

test('adds a field in the centre of a full board', () => {
  const template = addBoundField(buildCustomTemplate(), 'judgement');

  expect(findElement(template, 'judgement')).toMatchObject({x: 88, y: 132});
});

test.each([
  [false, {x: 8, y: 150, width: 384, height: 0}],
  [true, {x: 200, y: 8, width: 0, height: 284}],
])(
  'adds a rule across the frame with isVertical %s',
  (isVertical, expectedBox) => {
    const {rules} = addRule(blankTemplate, {key: 'rule', isVertical});

    expect(rules).toMatchObject([expectedBox]);
  },
);

test('adds each further rule under the next field', () => {
  let template = addBoundField(oneFieldTemplate, 'difference');

  template = addRule(template, {key: 'first', isVertical: false});
  template = addRule(template, {key: 'second', isVertical: false});

  expect(template.rules.map(({y}) => y)).toEqual([44, 80]);
});

test.each(['actualValue', 'sketch', 'rule-0'])(
  'removes the element %s',
  key => {
    const template = buildCustomTemplate();

    expect(
      findElement(removeElement(template, findElement(template, key)), key),
    ).toBeUndefined();
  },
);

test('uses the label of a renamed field in any language', () => {
  const {fields} = renameField(oneFieldTemplate, field, 'As built');

  expect(getFieldLabel(fields[0], 'ja')).toBe('As built');
});

test('makes room for a label above the value', () => {
  const {fields} = changeLabelPosition(oneFieldTemplate, field, 'above');

  expect(fields[0].height).toBe(field.height + fields[0].labelSize);
});

describe('a table', () => {
  const tableTemplate = addColumn(
    addColumn(blankTemplate, 'itemName'),
    'actualValue',
  );

  test('gets a new column beside its last one', () => {
    const [{x, y, width, height}, newColumn] = tableTemplate.fields;

    expect(newColumn).toMatchObject({x: x + width, y, height});
  });

  test('changes the row count of all its columns', () => {
    const {fields} = changeTableRowCount(tableTemplate, 5);

    expect(fields.map(column => column.rowCount)).toEqual([5, 5]);
  });

  test('ends with its last column', () => {
    const template = convertToSingleValue(
      convertToColumn(oneFieldTemplate, field),
      field,
    );

    expect(getTableRowCount(template)).toBe(0);
  });
});

describe('customBlackboardSchema', () => {
  const changeField = changes => ({fields: [{...field, ...changes}]});

  test('accepts each kind of element unchanged', () => {
    let template = addColumn(oneFieldTemplate, 'itemName');
    template = addManualField(template, {key: 'weather', label: '天候'});
    template = addRule(addSketchBox(template), {key: 'rule', isVertical: true});

    expect(customBlackboardSchema.parse(template)).toEqual(template);
  });

  test.each([
    ['the id of a built-in template', {id: 'sketch-left'}],
    ['an unknown board colour', {boardColor: 'red'}],
    ['a repeated key', {fields: [field, field]}],
    ['a field without width', changeField({width: 0})],
    ['a visible label without size', changeField({labelSize: 0})],
    ['an unknown labelKey', changeField({labelKey: 'weather'})],
  ])('rejects %s', (_, changes) => {
    const {success} = customBlackboardSchema.safeParse({
      ...oneFieldTemplate,
      ...changes,
    });

    expect(success).toBe(false);
  });
});
