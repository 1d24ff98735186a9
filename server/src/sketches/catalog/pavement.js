import {
  drawApproachSlab,
  drawApproachSlabSeat,
} from '../families/pavement/approachSlab.js';
import {
  drawCarriageway,
  drawEdgeDrainage,
  drawInfiltration,
  drawSteelDeck,
  drawSurfaceRoller,
} from '../families/pavement/carriageway.js';
import {
  ASPHALT_TREATED_BASE,
  BINDER_COURSE,
  CEMENT_TREATED_BASE,
  COLOR_COAT,
  CONCRETE_SLAB,
  DENSE_SURFACE,
  GRADED_BASE,
  GROUTED_SURFACE,
  GUSS_ASPHALT,
  PAVING_BLOCKS,
  POROUS_SURFACE,
  ROLLED_SLAB,
  SAND_COURSE,
  SUBBASE,
} from '../families/pavement/courses.js';
import {
  drawDeckWaterproofing,
  drawMilledSurface,
  drawOverlay,
  drawReconstruction,
} from '../families/pavement/resurfacing.js';
import {
  drawJunctionPaving,
  drawRoadsidePaving,
  drawShoulderContext,
  drawShoulderDrain,
  drawSidewalkContext,
} from '../families/pavement/roadside.js';
import {defineItem} from '../measuredItems.js';

const COURSE_ITEMS = ['thickness', 'width'];
const SURFACE_ITEMS = [...COURSE_ITEMS, 'evenness'];

// A course row is a catalog row before listPavementRows adds the pavement type.
const SUBBASE_ROW = {
  id: 'subbase-course',
  en: 'Subbase course',
  ja: '下層路盤工',
  items: ['elevation', ...COURSE_ITEMS],
  markedCourse: SUBBASE,
};
const GRADED_BASE_ROW = {
  id: 'graded-base',
  en: 'Graded stone base',
  ja: '上層路盤工・粒度調整',
  markedCourse: GRADED_BASE,
};
const ASPHALT_TREATED_BASE_ROW = {
  id: 'asphalt-treated-base',
  en: 'Asphalt treated base',
  ja: '加熱アスファルト安定処理工',
  markedCourse: ASPHALT_TREATED_BASE,
};
const BINDER_ROW = {
  id: 'binder-course',
  en: 'Binder course',
  ja: '基層工',
  markedCourse: BINDER_COURSE,
};
const SURFACE_ROW = {
  id: 'surface-course',
  en: 'Surface course',
  ja: '表層工',
  items: SURFACE_ITEMS,
};

/** Returns the course rows from the subbase to the binder course, below surfacing. */
function listLowerCourseRows(...surfacing) {
  const stackOnBase = base => [SUBBASE, base, BINDER_COURSE, ...surfacing];
  return [
    {...SUBBASE_ROW, courses: stackOnBase(GRADED_BASE)},
    {...GRADED_BASE_ROW, courses: stackOnBase(GRADED_BASE)},
    {
      id: 'cement-treated-base',
      en: 'Cement or lime treated base',
      ja: '上層路盤工・セメント／石灰安定処理',
      markedCourse: CEMENT_TREATED_BASE,
      courses: stackOnBase(CEMENT_TREATED_BASE),
    },
    {...ASPHALT_TREATED_BASE_ROW, courses: stackOnBase(ASPHALT_TREATED_BASE)},
    {...BINDER_ROW, courses: stackOnBase(GRADED_BASE)},
  ];
}

function listAsphaltCourseRows(surface) {
  return [
    ...listLowerCourseRows(surface),
    {
      ...SURFACE_ROW,
      markedCourse: surface,
      courses: [SUBBASE, GRADED_BASE, BINDER_COURSE, surface],
    },
  ];
}

function listConcreteCourseRows(slab, japaneseSlabTitle) {
  const courses = [SUBBASE, GRADED_BASE, slab];
  const coursesWithInterlayer = [SUBBASE, GRADED_BASE, BINDER_COURSE, slab];
  return [
    {...SUBBASE_ROW, courses},
    {...GRADED_BASE_ROW, ja: '粒度調整路盤工', courses},
    {
      id: 'treated-base',
      en: 'Cement, lime or bitumen treated base',
      ja: 'セメント／石灰／瀝青安定処理工',
      markedCourse: CEMENT_TREATED_BASE,
      courses: [SUBBASE, CEMENT_TREATED_BASE, slab],
    },
    {
      id: 'interlayer',
      en: 'Asphalt interlayer',
      ja: 'アスファルト中間層',
      markedCourse: BINDER_COURSE,
      courses: coursesWithInterlayer,
    },
    {
      id: 'slab',
      en: 'Slab',
      ja: japaneseSlabTitle,
      items: [...SURFACE_ITEMS, 'jointStep'],
      markedCourse: slab,
      courses: coursesWithInterlayer,
    },
  ];
}

/** Returns the catalog rows of one pavement type. features go to drawCarriageway. */
function listPavementRows({idPrefix, en, ja, courseRows, features}) {
  return courseRows.map(
    ({items = COURSE_ITEMS, courses, markedCourse, ...row}) => ({
      id: idPrefix + row.id,
      en: `${row.en} (${en})`,
      ja: `${row.ja}（${ja}）`,
      items,
      draw: drawCarriageway,
      parameters: {
        courses,
        markedCourse,
        hasLevelMark: items.includes('elevation'),
        ...features,
      },
    }),
  );
}

export const pavement = {
  id: 'pavement',
  name: {en: 'Pavement', ja: '舗装工'},
  items: {
    lapWidth: defineItem('w', 'Sheet overlap', 'シートの重ね幅', 'mm'),
    jointStep: defineItem(null, 'Step at joints', '目地段差', 'mm'),
    baseThickness: defineItem('t1', 'Base thickness', '路盤厚', 'mm'),
    pavingThickness: defineItem('t2', 'Paving thickness', '舗設厚', 'mm'),
    centerOffset: defineItem('d', 'Centre offset', '中心のずれ', 'mm'),
  },
  rows: [
    ...listPavementRows({
      idPrefix: '',
      en: 'asphalt pavement',
      ja: 'アスファルト舗装',
      courseRows: listAsphaltCourseRows(DENSE_SURFACE),
    }),
    ...listPavementRows({
      idPrefix: 'semi-flexible-',
      en: 'semi-flexible pavement',
      ja: '半たわみ性舗装',
      courseRows: listAsphaltCourseRows(GROUTED_SURFACE),
    }),
    ...listPavementRows({
      idPrefix: 'porous-',
      en: 'porous asphalt pavement',
      ja: '排水性舗装',
      courseRows: listAsphaltCourseRows(POROUS_SURFACE),
      features: {drawSurfaceFeature: drawEdgeDrainage},
    }),
    ...listPavementRows({
      idPrefix: 'permeable-',
      en: 'permeable pavement',
      ja: '透水性舗装',
      courseRows: [
        {
          ...SUBBASE_ROW,
          id: 'base-course',
          en: 'Base course',
          ja: '路盤工',
          courses: [SAND_COURSE, SUBBASE, POROUS_SURFACE],
        },
        {
          ...SURFACE_ROW,
          items: COURSE_ITEMS,
          markedCourse: POROUS_SURFACE,
          courses: [SAND_COURSE, SUBBASE, POROUS_SURFACE],
        },
      ],
      features: {drawSurfaceFeature: drawInfiltration},
    }),
    ...listPavementRows({
      idPrefix: 'guss-',
      en: 'guss asphalt pavement',
      ja: 'グースアスファルト舗装',
      courseRows: [
        {
          ...ASPHALT_TREATED_BASE_ROW,
          courses: [ASPHALT_TREATED_BASE, GUSS_ASPHALT, DENSE_SURFACE],
        },
        {
          ...BINDER_ROW,
          markedCourse: GUSS_ASPHALT,
          courses: [GUSS_ASPHALT, DENSE_SURFACE],
        },
        {
          ...SURFACE_ROW,
          markedCourse: DENSE_SURFACE,
          courses: [GUSS_ASPHALT, DENSE_SURFACE],
        },
      ],
      features: {drawSupport: drawSteelDeck},
    }),
    ...listPavementRows({
      idPrefix: 'concrete-pavement-',
      en: 'concrete pavement',
      ja: 'コンクリート舗装',
      courseRows: listConcreteCourseRows(CONCRETE_SLAB, 'コンクリート舗装版工'),
    }),
    ...listPavementRows({
      idPrefix: 'rolled-concrete-',
      en: 'roller-compacted concrete',
      ja: '転圧コンクリート舗装',
      courseRows: listConcreteCourseRows(ROLLED_SLAB, '転圧コンクリート版工'),
      features: {drawSurfaceFeature: drawSurfaceRoller},
    }),
    ...listPavementRows({
      idPrefix: 'colored-',
      en: 'thin coloured surfacing',
      ja: '薄層カラー舗装',
      courseRows: listLowerCourseRows(COLOR_COAT),
    }),
    ...listPavementRows({
      idPrefix: 'block-paving-',
      en: 'block pavement',
      ja: 'ブロック舗装',
      courseRows: listLowerCourseRows(SAND_COURSE, PAVING_BLOCKS),
    }),
    {
      id: 'surface-milling',
      en: 'Surface milling',
      ja: '路面切削工',
      items: ['thickness', 'width'],
      draw: drawMilledSurface,
    },
    {
      id: 'pavement-reconstruction',
      en: 'Pavement reconstruction',
      ja: '舗装打換え工',
      items: ['baseThickness', 'pavingThickness', 'width', 'totalLength'],
      draw: drawReconstruction,
    },
    {
      id: 'overlay',
      en: 'Overlay',
      ja: 'オーバーレイ工',
      items: ['thickness', 'width', 'totalLength', 'evenness'],
      draw: drawOverlay,
    },
    {
      id: 'sidewalk-base',
      en: 'Sidewalk base',
      ja: '歩道路盤工',
      items: ['elevation', 'thickness', 'width'],
      draw: drawRoadsidePaving,
      parameters: {markedCourse: SUBBASE, drawContext: drawSidewalkContext},
    },
    {
      id: 'sidewalk-surface',
      en: 'Sidewalk paving',
      ja: '歩道舗装工',
      items: ['thickness', 'width'],
      draw: drawRoadsidePaving,
      parameters: {
        markedCourse: DENSE_SURFACE,
        drawContext: drawSidewalkContext,
      },
    },
    {
      id: 'junction-base',
      en: 'Side road junction base',
      ja: '取合舗装路盤工',
      items: ['elevation', 'thickness', 'width'],
      draw: drawJunctionPaving,
      parameters: {markedCourse: SUBBASE},
    },
    {
      id: 'junction-surface',
      en: 'Side road junction paving',
      ja: '取合舗装工',
      items: ['thickness', 'width'],
      draw: drawJunctionPaving,
      parameters: {markedCourse: DENSE_SURFACE},
    },
    {
      id: 'shoulder-base',
      en: 'Shoulder base',
      ja: '路肩舗装路盤工',
      items: ['elevation', 'thickness', 'width'],
      draw: drawRoadsidePaving,
      parameters: {markedCourse: SUBBASE, drawContext: drawShoulderContext},
    },
    {
      id: 'shoulder-surface',
      en: 'Shoulder paving',
      ja: '路肩舗装工',
      items: ['thickness', 'width'],
      draw: drawRoadsidePaving,
      parameters: {
        markedCourse: DENSE_SURFACE,
        drawContext: drawShoulderContext,
      },
    },
    {
      id: 'porous-pavement-shoulder-drain',
      en: 'Shoulder drain for porous asphalt',
      ja: '排水性舗装用路肩排水工',
      items: ['elevation', 'totalLength'],
      draw: drawShoulderDrain,
    },
    {
      id: 'deck-waterproofing',
      en: 'Bridge deck waterproofing sheet',
      ja: '橋面防水工（シート系床版防水層）',
      items: ['lapWidth'],
      draw: drawDeckWaterproofing,
    },
    {
      id: 'approach-slab',
      en: 'Approach slab',
      ja: '踏掛版工（コンクリート工）',
      items: ['elevation', 'thickness', 'length'],
      draw: drawApproachSlab,
    },
    {
      id: 'approach-slab-shoe',
      en: 'Approach slab rubber shoe',
      ja: '踏掛版工（ラバーシュー）',
      items: ['length', 'thickness'],
      draw: drawApproachSlabSeat,
      parameters: {measuredPart: 'shoe'},
    },
    {
      id: 'approach-slab-anchor',
      en: 'Approach slab anchor bolt',
      ja: '踏掛版工（アンカーボルト）',
      items: ['centerOffset', 'anchorLength'],
      draw: drawApproachSlabSeat,
      parameters: {measuredPart: 'bolt'},
    },
  ],
};
