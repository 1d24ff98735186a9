import {GENERAL_TEMPLATES} from './generalTemplates.js';
import {INSPECTION_TEMPLATES} from './inspectionTemplates.js';
import {
  findTableVariant,
  TABLE_TEMPLATES,
  TABLE_VARIANTS,
} from './tableTemplates.js';
import {TRADE_TEMPLATES} from './tradeTemplates.js';
import {VALUE_TEMPLATES} from './valueTemplates.js';

function addCategory(category, templates) {
  return templates.map(template => ({...template, category}));
}

export const BLACKBOARD_TEMPLATES = [
  ...addCategory('value', VALUE_TEMPLATES),
  ...addCategory('inspection', INSPECTION_TEMPLATES),
  ...addCategory('trade', TRADE_TEMPLATES),
  ...addCategory('general', GENERAL_TEMPLATES),
  ...TABLE_TEMPLATES,
];

export function findBuiltInTemplate(templateId) {
  return [...BLACKBOARD_TEMPLATES, ...TABLE_VARIANTS].find(
    template => template.id === templateId,
  );
}

/** Returns the built-in tables for a station of `itemCount` items. */
export function listStationTemplates(itemCount) {
  return [
    ...new Set(
      TABLE_TEMPLATES.map(template => findTableVariant(template, itemCount)),
    ),
  ];
}
