import {GENERAL_TEMPLATES} from './generalTemplates.js';
import {INSPECTION_TEMPLATES} from './inspectionTemplates.js';
import {EXTENDED_TABLES, STATION_TABLES} from './tableTemplates.js';
import {TRADE_TEMPLATES} from './tradeTemplates.js';
import {VALUE_TEMPLATES} from './valueTemplates.js';

const TEMPLATES_BY_CATEGORY = {
  value: VALUE_TEMPLATES,
  inspection: INSPECTION_TEMPLATES,
  trade: TRADE_TEMPLATES,
  general: GENERAL_TEMPLATES,
  table: [...STATION_TABLES, ...EXTENDED_TABLES],
};

export const BLACKBOARD_TEMPLATES = Object.entries(
  TEMPLATES_BY_CATEGORY,
).flatMap(([category, templates]) =>
  templates.map(template => ({...template, category})),
);

export function findBuiltInTemplate(templateId) {
  return BLACKBOARD_TEMPLATES.find(template => template.id === templateId);
}
