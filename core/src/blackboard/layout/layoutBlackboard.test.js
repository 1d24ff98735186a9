import {findElement} from '../../../../test/helpers/blackboards.js';
import {
  BLACKBOARD_SAMPLES,
  buildBlackboardContext,
} from '../../../../test/helpers/buildBlackboardContext.js';
import {clampBox} from '../boxes.js';
import {updateElement} from '../elements.js';
import {BLACKBOARD_TEMPLATES, findBuiltInTemplate} from '../templates/index.js';
import {
  findOverlappingFieldKeys,
  layoutBlackboard,
  layoutElement,
} from './layoutBlackboard.js';

const {shortEnglish, longJapanese} = BLACKBOARD_SAMPLES;
const SKETCH_LEFT = findBuiltInTemplate('sketch-left');
const IMAGE_GRAPHIC = {uri: 'file:///sketch.jpg', widthPx: 800, heightPx: 400};

function layoutSample(options) {
  return layoutBlackboard(
    buildBlackboardContext({template: SKETCH_LEFT, ...options}),
  );
}

function getValueText({textRuns}, fieldKey) {
  return textRuns
    .filter(run => run.fieldKey === fieldKey && !run.isLabel)
    .map(run => run.text)
    .join('');
}

describe.each(Object.entries(BLACKBOARD_SAMPLES))(
  'with %s values',
  (_, sample) => {
    test.each(BLACKBOARD_TEMPLATES)(
      '$id keeps each text inside its field',
      template => {
        const {textRuns} = layoutSample({template, sample});

        for (const run of textRuns) {
          expect(run).toMatchObject(
            clampBox(run, findElement(template, run.fieldKey)),
          );
        }
      },
    );
  },
);

test.each(BLACKBOARD_TEMPLATES)(
  '$id shows all 80 characters of a project name',
  template => {
    const displayList = layoutSample({template, sample: longJapanese});

    expect(getValueText(displayList, 'projectName')).toHaveLength(80);
  },
);

test.each([
  ['pointLabel', 'No.3+10'],
  ['standard', '≥ −50 mm'],
  ['designValue', '7000 mm'],
  ['actualValue', '7012 mm'],
  ['difference', '+12 mm'],
  ['date', '2027-01-08'],
])('fills in %s', (fieldKey, expectedText) => {
  expect(getValueText(layoutSample(), fieldKey)).toBe(expectedText);
});

test('shows the difference of values in m in the item’s differenceUnit', () => {
  const items = shortEnglish.items.filter(item => item.unit === 'm');

  const displayList = layoutSample({sample: {...shortEnglish, items}});

  expect(getValueText(displayList, 'difference')).toBe('+6 mm');
});

test.each(['actualValue', 'difference', 'judgement'])(
  'shows a dash as the %s of an unmeasured point',
  fieldKey => {
    const items = [{standardMin: '-50', points: [{designValue: '7000'}]}];

    const displayList = layoutSample({
      template: findBuiltInTemplate('standard-and-result'),
      sample: {...shortEnglish, items},
    });

    expect(getValueText(displayList, fieldKey)).toBe('–');
  },
);

test('keeps a long standard and its unit on one line', () => {
  const {textRuns} = layoutSample({
    template: findBuiltInTemplate('whiteboard'),
    sample: longJapanese,
  });

  expect(
    textRuns.filter(run => run.fieldKey === 'standard' && !run.isLabel),
  ).toHaveLength(1);
});

test('draws all 12 items of a station in a table of 8 rows', () => {
  const displayList = layoutSample({
    template: findBuiltInTemplate('station-table-8'),
    rowCount: 12,
  });

  expect(getValueText(displayList, 'difference')).toBe(
    '+12 mm+6 mm−4 mm'.repeat(4),
  );
});

test('reports the characters that the font lacks', () => {
  const displayList = layoutSample({
    sample: {...shortEnglish, workTypeName: 'Pipe ⌀300'},
  });

  expect(displayList.unsupportedCharacters).toEqual(['⌀']);
});

test('raises minimumWidthPx when text is shrunk', () => {
  const {minimumWidthPx} = layoutSample({sample: longJapanese});

  expect(minimumWidthPx).toBeGreaterThan(layoutSample().minimumWidthPx);
});

test('fits an image into the sketch box without distortion', () => {
  const {nodes} = layoutSample({sketchGraphic: IMAGE_GRAPHIC});

  const image = nodes.find(node => node.type === 'image');
  expect(image).toMatchObject(clampBox(image, SKETCH_LEFT.sketchBox));
  expect(image.width / image.height).toBeCloseTo(2);
});

test('leaves the sketch off a template without a sketch box', () => {
  const {nodes} = layoutSample({
    template: findBuiltInTemplate('values-only'),
    sketchGraphic: IMAGE_GRAPHIC,
  });

  expect(nodes.map(node => node.type)).not.toContain('image');
});

test('finds the fields whose texts overlap', () => {
  const {y} = findElement(SKETCH_LEFT, 'designValue');
  const template = updateElement(
    SKETCH_LEFT,
    findElement(SKETCH_LEFT, 'actualValue'),
    {y},
  );

  expect(findOverlappingFieldKeys(layoutSample({template}))).toEqual([
    'designValue',
    'actualValue',
  ]);
});

test('lays out a single element inside its margin', () => {
  const context = buildBlackboardContext({template: SKETCH_LEFT});
  const rule = {type: 'rule', x: 50, y: 80, width: 100, height: 0};

  expect(layoutElement(context, rule, 5)).toMatchObject({
    width: 110,
    height: 10,
    nodes: [{d: 'M5 5l100 0'}],
  });
});
