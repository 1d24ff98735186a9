import {
  drawCaisson,
  drawPipeSheetPileWell,
} from '../families/foundations/caissons.js';
import {
  drawBoredPile,
  drawConcretePile,
  drawHPile,
  drawHandDugPile,
  drawPile,
  drawSoilCementPile,
  drawSteelPipePile,
} from '../families/foundations/piles.js';
import {
  drawCastRevetmentFooting,
  drawFoundationBed,
  drawLevelingConcrete,
  drawPrecastRevetmentFooting,
} from '../families/foundations/shallow.js';

const PILE_ITEMS = [
  'elevation',
  'embedmentLength',
  'eccentricity',
  'inclination',
];

const CAISSON_ITEMS = [
  'elevation',
  'length:ℓ',
  'width',
  'height',
  'wallThickness',
  'eccentricity',
];

export const foundations = {
  id: 'foundations',
  name: {en: 'Foundations', ja: '基礎工'},
  rows: [
    {
      id: 'gravel-bed',
      en: 'Pit-run gravel bed',
      ja: '切込砂利基礎',
      items: ['width', 'thickness', 'totalLength'],
      draw: drawFoundationBed,
      parameters: {material: 'gravel', structure: 'ditch'},
    },
    {
      id: 'crushed-stone-bed',
      en: 'Crushed stone bed',
      ja: '砕石基礎工',
      items: ['width', 'thickness', 'totalLength'],
      draw: drawFoundationBed,
      parameters: {material: 'crushedStone', structure: 'footing'},
    },
    {
      id: 'rubble-bed',
      en: 'Pitched rubble bed',
      ja: '割ぐり石基礎工',
      items: ['width', 'thickness', 'totalLength'],
      draw: drawFoundationBed,
      parameters: {material: 'pitchedRubble', structure: 'gravityWall'},
    },
    {
      id: 'leveling-concrete',
      en: 'Levelling concrete',
      ja: '均しコンクリート',
      items: ['width', 'thickness:t1', 'foundationThickness:t2', 'totalLength'],
      draw: drawLevelingConcrete,
    },
    {
      id: 'cast-revetment-footing',
      en: 'Revetment footing (cast in place)',
      ja: '護岸基礎工（現場打）',
      items: ['elevation', 'width', 'height', 'totalLength'],
      draw: drawCastRevetmentFooting,
    },
    {
      id: 'precast-revetment-footing',
      en: 'Revetment footing (precast)',
      ja: '護岸基礎工（プレキャスト）',
      items: ['elevation', 'totalLength'],
      draw: drawPrecastRevetmentFooting,
    },
    {
      id: 'precast-concrete-pile',
      en: 'Precast concrete pile',
      ja: '既製コンクリート杭',
      items: PILE_ITEMS,
      draw: drawPile,
      parameters: {drawPileType: drawConcretePile},
    },
    {
      id: 'steel-pipe-pile',
      en: 'Steel pipe pile',
      ja: '鋼管杭',
      items: PILE_ITEMS,
      draw: drawPile,
      parameters: {drawPileType: drawSteelPipePile},
    },
    {
      id: 'steel-h-pile',
      en: 'Steel H-pile',
      ja: 'H鋼杭',
      items: PILE_ITEMS,
      draw: drawPile,
      parameters: {drawPileType: drawHPile},
    },
    {
      id: 'soil-cement-pipe-pile',
      en: 'Steel pipe soil-cement pile',
      ja: '鋼管ソイルセメント杭',
      items: [...PILE_ITEMS, 'pileDiameter'],
      draw: drawPile,
      parameters: {drawPileType: drawSoilCementPile},
    },
    {
      id: 'bored-pile',
      en: 'Cast-in-place pile',
      ja: '場所打杭工',
      items: [...PILE_ITEMS, 'pileDiameter'],
      draw: drawPile,
      parameters: {drawPileType: drawBoredPile},
    },
    {
      id: 'hand-dug-pile',
      en: 'Liner-plate shaft foundation',
      ja: '深礎工',
      items: [...PILE_ITEMS, 'diameter'],
      draw: drawPile,
      parameters: {drawPileType: drawHandDugPile},
    },
    {
      id: 'open-caisson',
      en: 'Open caisson',
      ja: 'オープンケーソン基礎工',
      items: CAISSON_ITEMS,
      draw: drawCaisson,
      parameters: {isPneumatic: false},
    },
    {
      id: 'pneumatic-caisson',
      en: 'Pneumatic caisson',
      ja: 'ニューマチックケーソン基礎工',
      items: CAISSON_ITEMS,
      draw: drawCaisson,
      parameters: {isPneumatic: true},
    },
    {
      id: 'pipe-sheet-pile-foundation',
      en: 'Steel pipe sheet pile foundation',
      ja: '鋼管矢板基礎工',
      items: ['elevation', 'embedmentLength', 'eccentricity'],
      draw: drawPipeSheetPileWell,
    },
  ],
};
