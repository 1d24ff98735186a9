import {
  drawCrestBlocks,
  drawCrestEdgeBeam,
  drawCrossBand,
  drawEndWall,
  drawLargeBlockWall,
  drawPlanterBlockWall,
  drawWallCoping,
} from '../families/masonry/blockWorks.js';
import {
  drawFacedSlope,
  drawFlatBlocks,
  drawNaturalStones,
  drawWedgeBlocks,
} from '../families/masonry/facings.js';
import {drawLinkedBlocks} from '../parts/index.js';
import {BACKFILLED_FACING_ITEMS} from './itemSets.js';

export const masonry = {
  id: 'masonry',
  name: {en: 'Stone and block masonry', ja: '石・ブロック積'},
  rows: [
    {
      id: 'block-masonry-wall',
      en: 'Concrete block wall',
      ja: 'コンクリートブロック積',
      items: BACKFILLED_FACING_ITEMS,
      draw: drawFacedSlope,
      parameters: {
        drawFacing: drawWedgeBlocks,
        isSteep: true,
        thickness: 19,
        backfillThickness: 20,
        symbols: {facing: 't1', backfill: 't2'},
      },
    },
    {
      id: 'block-pitching',
      en: 'Concrete block pitching',
      ja: 'コンクリートブロック張り',
      items: BACKFILLED_FACING_ITEMS,
      draw: drawFacedSlope,
      parameters: {
        drawFacing: drawFlatBlocks,
        thickness: 12,
        backfillThickness: 16,
        symbols: {facing: 't1', backfill: 't2'},
      },
    },
    {
      id: 'articulated-block-pitching',
      en: 'Articulated block pitching',
      ja: '連節ブロック張り',
      items: ['elevation', 'slopeLength', 'totalLength'],
      draw: drawFacedSlope,
      parameters: {drawFacing: drawLinkedBlocks, thickness: 12},
    },
    {
      id: 'crest-protection-blocks',
      en: 'Crest protection blocks',
      ja: '天端保護ブロック',
      items: ['elevation', 'width', 'totalLength'],
      draw: drawCrestBlocks,
    },
    {
      id: 'planter-block-wall',
      en: 'Planter block wall',
      ja: '緑化ブロック工',
      items: BACKFILLED_FACING_ITEMS,
      draw: drawPlanterBlockWall,
    },
    {
      id: 'stone-masonry',
      en: 'Stone masonry',
      ja: '石積（張）工',
      items: BACKFILLED_FACING_ITEMS,
      draw: drawFacedSlope,
      parameters: {
        drawFacing: drawNaturalStones,
        isSteep: true,
        thickness: 17,
        backfillThickness: 20,
        symbols: {facing: 't1', backfill: 't2'},
      },
    },
    {
      id: 'large-block-wall',
      en: 'Large block wall',
      ja: '大型ブロック積',
      items: [
        'elevation',
        'foundationWidth',
        'height',
        'thickness',
        'totalLength',
      ],
      draw: drawLargeBlockWall,
    },
    {
      id: 'wall-coping',
      en: 'Coping concrete',
      ja: '天端コンクリート',
      items: ['elevation', 'width', 'thickness', 'totalLength'],
      draw: drawWallCoping,
    },
    {
      id: 'masonry-end-wall',
      en: 'Masonry end wall',
      ja: '小口止工',
      items: ['elevation', 'width', 'height', 'thickness'],
      draw: drawEndWall,
    },
    {
      id: 'revetment-cross-band',
      en: 'Revetment cross band',
      ja: '横帯工',
      items: ['elevation', 'width', 'height'],
      draw: drawCrossBand,
    },
    {
      id: 'revetment-edge-beam',
      en: 'Crest edge beam',
      ja: '巻止コンクリート',
      items: ['elevation', 'width', 'height', 'totalLength'],
      draw: drawCrestEdgeBeam,
    },
  ],
};
