import {
  createCustomTemplate,
  findBuiltInTemplate,
  listElements,
} from '@sokuten/core';

export function buildCustomTemplate({
  id = 'custom-1',
  name = 'Site board',
  sourceId = 'sketch-left',
} = {}) {
  return createCustomTemplate(findBuiltInTemplate(sourceId), {id, name});
}

export function findElement(template, key) {
  return listElements(template).find(element => element.key === key);
}
