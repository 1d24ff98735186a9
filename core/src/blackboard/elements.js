// An element is a field, a rule or the sketch box, with its `type` and a unique `key`.
// Each function returns a new template.
import {clampBox, getFrameBox} from './boxes.js';
import {getSingleLineHeight} from './layout/layoutField.js';
import {BLACKBOARD_LIMITS} from './limits.js';

const LIST_NAMES = {field: 'fields', rule: 'rules'};

export function listElements({fields, rules, sketchBox}) {
  return [
    ...fields.map(field => ({...field, type: 'field'})),
    ...(sketchBox ? [{...sketchBox, type: 'sketch', key: 'sketch'}] : []),
    ...rules.map(rule => ({...rule, type: 'rule'})),
  ];
}

/** A rule keeps its zero thickness. */
function limitLength(length, previousLength) {
  return previousLength === 0
    ? 0
    : Math.max(BLACKBOARD_LIMITS.minElementSize, Math.round(length));
}

function changeRecord(record, changes, template) {
  const changed = {...record, ...changes};
  const box = {
    x: Math.round(changed.x),
    y: Math.round(changed.y),
    width: limitLength(changed.width, record.width),
    height: limitLength(changed.height, record.height),
  };
  return {...changed, ...clampBox(box, getFrameBox(template))};
}

/** Applies `changes` to the element and keeps it inside the frame. */
export function updateElement(template, {type, key}, changes) {
  if (type === 'sketch') {
    return {
      ...template,
      sketchBox: changeRecord(template.sketchBox, changes, template),
    };
  }
  const listName = LIST_NAMES[type];
  return {
    ...template,
    [listName]: template[listName].map(record =>
      record.key === key ? changeRecord(record, changes, template) : record,
    ),
  };
}

export function removeElement(template, {type, key}) {
  if (type === 'sketch') {
    return {...template, sketchBox: null};
  }
  const listName = LIST_NAMES[type];
  return {
    ...template,
    [listName]: template[listName].filter(record => record.key !== key),
  };
}

/** The field grows about its middle to hold a line of the new size. A column stays level with its table. */
export function changeFontSize(template, field, fontSize) {
  const height = field.rowCount
    ? field.height
    : Math.max(field.height, getSingleLineHeight({...field, fontSize}));
  const y = field.y - Math.ceil(height / 2) + Math.ceil(field.height / 2);
  return updateElement(template, field, {fontSize, y, height});
}

/** Colours every value and label, the rules and the sketch. */
export function changeAllTextColors(template, color) {
  return {
    ...template,
    textColor: color,
    fields: template.fields.map(field => ({...field, color})),
  };
}
