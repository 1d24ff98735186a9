import {BLACKBOARD_TEMPLATES} from '@sokuten/core';

import {buildCustomTemplate} from '../../../../../test/helpers/blackboards.js';
import {listPickerRows} from './listPickerRows.js';

const customTemplate = buildCustomTemplate();

function listTemplateIds(options) {
  const rows = listPickerRows({
    filter: 'all',
    builtInTemplates: BLACKBOARD_TEMPLATES,
    customTemplates: [customTemplate],
    firstTemplateId: 'pile',
    columnCount: 2,
    ...options,
  });
  return rows.flatMap(row => row.templates ?? []).map(({id}) => id);
}

test.each([2, 3])('lists every template once in %i columns', columnCount => {
  const expectedIds = [customTemplate, ...BLACKBOARD_TEMPLATES].map(
    ({id}) => id,
  );

  expect(listTemplateIds({columnCount}).sort()).toEqual(expectedIds.sort());
});

test('starts with firstTemplateId and then the custom boards', () => {
  expect(listTemplateIds().slice(0, 2)).toEqual(['pile', customTemplate.id]);
});

test.each([
  ['general', ['general', 'before-and-after']],
  ['custom', [customTemplate.id]],
])('filters by %s', (filter, expectedIds) => {
  expect(listTemplateIds({filter})).toEqual(expectedIds);
});
