import {defineTemplate} from './defineTemplate.js';
import {
  FOOTER,
  HEADER,
  definePairRow,
  defineText,
  defineTextRow,
  defineTile,
} from './sections.js';

/** Boards without measured values, for progress and overview photos. */
export const GENERAL_TEMPLATES = [
  {
    id: 'general',
    names: {en: 'Free text', ja: '一般（自由記入）'},
    rows: [
      ...HEADER,
      defineText('description', {fontSize: 34, align: 'center'}),
      FOOTER,
    ],
  },
  {
    id: 'before-and-after',
    names: {en: 'Before and after', ja: '着手前・完成'},
    rows: [
      defineText('projectName', {size: 64, fontSize: 26, align: 'center'}),
      defineTile('workStage', {fontSize: 56}),
      definePairRow('workTypeName', 'pointLabel'),
      defineTextRow('viewDirection'),
      FOOTER,
    ],
  },
].map(defineTemplate);
