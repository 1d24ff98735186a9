// A row of the picker is `{key, type}`. A 'tiles' row also has `templates`, and a 'heading' row a `category`.
import {groupBy} from '@sokuten/core';

const LEADING_ROW_COUNT = 2;

const FILTER_PREDICATES = {
  sketch: template => template.sketchBox !== null,
  table: template => template.category === 'table',
  general: template => template.category === 'general',
};

export const ITEM_FILTERS = [
  'all',
  ...Object.keys(FILTER_PREDICATES),
  'custom',
];
export const STATION_FILTERS = ['all', 'custom'];

const createRow = type => ({key: type, type});

function listTileRows(templates, columnCount) {
  const rows = [];
  for (let index = 0; index < templates.length; index += columnCount) {
    rows.push({
      key: `tiles-${templates[index].id}`,
      type: 'tiles',
      templates: templates.slice(index, index + columnCount),
    });
  }
  return rows;
}

function listCategoryRows(templates, columnCount) {
  const templatesByCategory = groupBy(
    templates,
    ({category}) => category ?? 'custom',
  );
  return [...templatesByCategory].flatMap(([category, categoryTemplates]) => [
    {key: `heading-${category}`, type: 'heading', category},
    ...listTileRows(categoryTemplates, columnCount),
  ]);
}

/**
 * Unfiltered, the list starts with `firstTemplateId`, the custom boards and the most
 * common built-in ones. The entries for a new custom board and the sketch follow
 * after two rows, so that they are found without a long scroll.
 */
export function listPickerRows({
  filter,
  builtInTemplates,
  customTemplates,
  firstTemplateId,
  columnCount,
}) {
  if (filter === 'custom') {
    return [createRow('custom'), ...listTileRows(customTemplates, columnCount)];
  }
  if (filter !== 'all') {
    return listTileRows(
      builtInTemplates.filter(FILTER_PREDICATES[filter]),
      columnCount,
    );
  }
  const templates = [...customTemplates, ...builtInTemplates];
  const orderedTemplates = [
    ...templates.filter(({id}) => id === firstTemplateId),
    ...templates.filter(({id}) => id !== firstTemplateId),
  ];
  const leadingCount = LEADING_ROW_COUNT * columnCount;
  return [
    ...listTileRows(orderedTemplates.slice(0, leadingCount), columnCount),
    createRow('custom'),
    createRow('sketch'),
    ...listCategoryRows(orderedTemplates.slice(leadingCount), columnCount),
  ];
}
