import {
  defineColumns,
  defineRows,
  defineSketch,
  defineTemplate,
} from './defineTemplate.js';
import {
  COMPACT_HEADER,
  FOOTER,
  HEADER,
  VALUE_KEYS,
  definePairRow,
  defineTextRow,
  defineTile,
  defineTileRow,
  defineValueList,
} from './sections.js';

const SKETCH_AND_VALUES = defineColumns([
  defineSketch({size: 176}),
  defineValueList(VALUE_KEYS),
]);

/** Boards for measurements that the client attends or receives. */
export const INSPECTION_TEMPLATES = [
  {
    id: 'standard-and-result',
    names: {en: 'Standard and result', ja: '規格値・判定'},
    rows: [
      ...HEADER,
      defineColumns([
        defineValueList(VALUE_KEYS),
        defineRows(
          [defineTile('standard'), defineTile('judgement', {fontSize: 34})],
          {size: 150},
        ),
      ]),
      FOOTER,
    ],
  },
  {
    id: 'witness',
    names: {en: 'With witness', ja: '立会'},
    height: 320,
    rows: [...HEADER, SKETCH_AND_VALUES, defineTextRow('witness'), FOOTER],
  },
  {
    id: 'notes',
    names: {en: 'With notes', ja: '備考付き'},
    height: 320,
    rows: [
      ...COMPACT_HEADER,
      SKETCH_AND_VALUES,
      defineTextRow('notes', {size: 70, fontSize: 17}),
      FOOTER,
    ],
  },
  {
    id: 'stage-inspection',
    names: {en: 'Stage inspection', ja: '段階確認'},
    rows: [
      ...COMPACT_HEADER,
      defineTextRow('inspectionSubject'),
      defineTextRow('itemName'),
      defineTileRow(['standard', ...VALUE_KEYS]),
      defineTileRow(['supervisor', 'measurerName']),
      FOOTER,
    ],
  },
  {
    id: 'classification',
    names: {en: 'Full classification', ja: '工種・種別・細別'},
    height: 320,
    rows: [
      defineTextRow('projectName'),
      defineTextRow('contractNo'),
      defineTextRow('workTypeName'),
      defineTextRow('middleClassification'),
      defineTextRow('smallClassification'),
      definePairRow('itemName', 'pointLabel'),
      defineTileRow(VALUE_KEYS, {fontSize: 28}),
      FOOTER,
    ],
  },
].map(defineTemplate);
