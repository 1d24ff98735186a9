import {
  buildCustomTemplate,
  findElement,
} from '../../../test/helpers/blackboards.js';
import {resolveTemplate} from './resolveTemplate.js';

const customTemplate = buildCustomTemplate();
const EDITS = {
  boardColor: 'black',
  textColor: '#FFFFFF',
  sketchBox: {},
  fields: {actualValue: {x: 20, color: '#FF9F43'}},
};

function resolveTemplateId(
  blackboardTemplateId,
  {blackboardEdits = null, sketchId = null, ...options} = {},
) {
  return resolveTemplate({
    owner: {blackboardTemplateId, blackboardEdits, sketchId},
    isLicenseActive: false,
    stationRowCount: null,
    ...options,
  });
}

test('applies the owner’s edits without a license', () => {
  const {template} = resolveTemplateId('witness', {blackboardEdits: EDITS});

  expect(findElement(template, 'actualValue')).toMatchObject(
    EDITS.fields.actualValue,
  );
});

test.each([
  [null, 'values-only'],
  ['trench', 'sketch-left'],
])('a new item with the sketch %s gets %s', (sketchId, expectedId) => {
  const {template} = resolveTemplateId('automatic', {sketchId});

  expect(template.id).toBe(expectedId);
});

test('uses a custom board while the license is active', () => {
  const result = resolveTemplateId(customTemplate.id, {
    customTemplate,
    isLicenseActive: true,
  });

  expect(result).toEqual({
    template: customTemplate,
    isCustomTemplateLocked: false,
  });
});

test('replaces a custom board without a license and reports the lock', () => {
  const result = resolveTemplateId(customTemplate.id, {customTemplate});

  expect(result).toMatchObject({
    template: {id: 'values-only'},
    isCustomTemplateLocked: true,
  });
});

test('replaces a deleted board without reporting a lock', () => {
  expect(resolveTemplateId('deleted')).toMatchObject({
    template: {id: 'values-only'},
    isCustomTemplateLocked: false,
  });
});

test.each([
  ['station-table-3', 2, 'station-table-3'],
  ['station-table-3', 5, 'station-table-5'],
  ['station-table-3', 12, 'station-table-8'],
  ['station-sketch-3', 6, 'station-sketch-6'],
  ['station-sketch-6', 4, 'station-sketch-4'],
  ['sketch-left', 1, 'station-table-2'],
])(
  'resolves %s for a station of %i items to %s',
  (templateId, stationRowCount, expectedId) => {
    expect(resolveTemplateId(templateId, {stationRowCount}).template.id).toBe(
      expectedId,
    );
  },
);

test('carries colours but not positions over to a longer table', () => {
  const {template} = resolveTemplateId('station-table-3', {
    blackboardEdits: EDITS,
    stationRowCount: 4,
  });

  expect(template.boardColor).toBe('black');
  expect(findElement(template, 'actualValue')).toMatchObject({
    x: 212,
    color: '#FF9F43',
  });
});
