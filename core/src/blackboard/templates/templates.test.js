import {areBoxesOverlapping, clampBox, getFrameBox} from '../boxes.js';
import {createCustomTemplate} from '../customTemplates.js';
import {listElements} from '../elements.js';
import {customBlackboardSchema} from '../schemas.js';
import {getTemplateName} from '../terms.js';
import {BLACKBOARD_TEMPLATES, listStationTemplates} from './index.js';

function formatGeometry(template) {
  return listElements(template)
    .map(({x, y, width, height}) => [x, y, width, height].join())
    .sort()
    .join(' ');
}

test('has 33 built-in templates', () => {
  expect(BLACKBOARD_TEMPLATES).toHaveLength(33);
});

test.each([
  ['id', template => template.id],
  ['English name', template => getTemplateName(template, 'en')],
  ['Japanese name', template => getTemplateName(template, 'ja')],
  ['geometry, whatever its colours and labels', formatGeometry],
])('gives each template its own %s', (_, getValue) => {
  const values = new Set(BLACKBOARD_TEMPLATES.map(getValue));

  expect(values.size).toBe(BLACKBOARD_TEMPLATES.length);
});

test('describes each field by key, label, position, font size and colour', () => {
  for (const field of BLACKBOARD_TEMPLATES.flatMap(({fields}) => fields)) {
    expect(field).toMatchObject({
      key: expect.any(String),
      label: expect.any(String),
      x: expect.any(Number),
      y: expect.any(Number),
      fontSize: Math.round(field.fontSize),
      color: expect.stringMatching(/^#[\dA-F]{6}$/),
    });
  }
});

test('offers a station only tables with a row for each item', () => {
  expect(listStationTemplates(7).map(({id}) => id)).toEqual([
    'station-table-7',
    'station-table-8',
    'station-sketch-7',
    'station-result-7',
    'station-witness-7',
  ]);
});

describe.each(BLACKBOARD_TEMPLATES)('$id', template => {
  test('keeps its elements inside the frame', () => {
    for (const element of listElements(template)) {
      expect(element).toMatchObject(clampBox(element, getFrameBox(template)));
    }
  });

  test('gives each field and the sketch an area of its own', () => {
    const boxes = listElements(template).filter(({type}) => type !== 'rule');

    const overlappingBoxes = boxes.filter(box =>
      boxes.some(other => other !== box && areBoxesOverlapping(box, other)),
    );

    expect(overlappingBoxes).toEqual([]);
  });

  test('is a valid start for a custom blackboard', () => {
    const customTemplate = createCustomTemplate(template, {
      id: 'custom-1',
      name: 'Site board',
    });

    expect(customBlackboardSchema.parse(customTemplate)).toEqual(
      customTemplate,
    );
  });
});
