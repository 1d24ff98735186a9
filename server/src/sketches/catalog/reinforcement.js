import {
  drawBarMat,
  drawBaseSlabBars,
  drawBeamBars,
  drawColumnBars,
  drawLapSplice,
  drawPileCage,
  drawPressureWeld,
  drawTopSlabBars,
  drawWallBars,
} from '../families/reinforcement/bars.js';
import {defineItem} from '../measuredItems.js';

export const reinforcement = {
  id: 'reinforcement',
  name: {en: 'Reinforcement', ja: '鉄筋工'},
  items: {
    barSpacing: defineItem('d', 'Average spacing', '平均間隔', 'mm'),
    cover: defineItem('t', 'Cover', 'かぶり', 'mm'),
    lapLength: defineItem('L', 'Lap length', '重ね継手長', 'mm'),
    bulgeDiameter: defineItem('D', 'Bulge diameter', 'ふくらみの直径', 'mm'),
    bulgeLength: defineItem('ℓ', 'Bulge length', 'ふくらみの長さ', 'mm'),
  },
  rows: [
    {
      id: 'rebar-assembly',
      en: 'Rebar assembly',
      ja: '鉄筋組立て',
      items: ['barSpacing', 'cover'],
      draw: drawBarMat,
    },
    {
      id: 'wall-rebar',
      en: 'Wall rebar',
      ja: '壁配筋',
      items: ['barSpacing', 'cover'],
      draw: drawWallBars,
    },
    {
      id: 'base-slab-rebar',
      en: 'Base slab rebar',
      ja: '底版配筋',
      items: ['barSpacing', 'cover'],
      draw: drawBaseSlabBars,
    },
    {
      id: 'top-slab-rebar',
      en: 'Top slab rebar',
      ja: '頂版配筋',
      items: ['barSpacing', 'cover'],
      draw: drawTopSlabBars,
    },
    {
      id: 'column-rebar',
      en: 'Column rebar',
      ja: '柱配筋',
      items: ['barSpacing', 'cover'],
      draw: drawColumnBars,
    },
    {
      id: 'beam-rebar',
      en: 'Beam rebar',
      ja: '梁配筋',
      items: ['barSpacing', 'cover'],
      draw: drawBeamBars,
    },
    {
      id: 'pile-rebar-cage',
      en: 'Pile rebar cage',
      ja: '杭鉄筋かご',
      items: ['barSpacing', 'cover'],
      draw: drawPileCage,
    },
    {
      id: 'lap-splice',
      en: 'Lap splice',
      ja: '重ね継手',
      items: ['lapLength'],
      draw: drawLapSplice,
    },
    {
      id: 'gas-pressure-weld',
      en: 'Gas pressure welded splice',
      ja: 'ガス圧接継手',
      items: ['bulgeDiameter', 'bulgeLength'],
      draw: drawPressureWeld,
    },
  ],
};
