import {
  drawCenterDrain,
  drawLiningRecess,
  drawRockBolts,
  drawSteelRibs,
  drawTunnelDeck,
  drawTunnelInvert,
  drawTunnelLining,
  drawTunnelPortal,
  drawTunnelShotcrete,
} from '../families/tunnels/tunnels.js';
import {defineItem} from '../measuredItems.js';

const LINING_ITEMS = [
  'crownElevation',
  'innerWidth',
  'innerHeight',
  'thickness',
  'totalLength',
];

export const tunnels = {
  id: 'tunnels',
  name: {en: 'Tunnels', ja: 'トンネル'},
  items: {
    shotcreteThickness: defineItem(
      't',
      'Shotcrete thickness',
      '吹付け厚さ',
      'mm',
    ),
    crownElevation: defineItem('▽', 'Crown elevation', '基準高（拱頂）', 'm'),
    boltAngle: defineItem('θ', 'Angle', '角度', 'deg'),
    holeDiameter: defineItem(null, 'Hole diameter', '孔径', 'mm'),
    projection: defineItem(null, 'Projection', '突出量', 'mm'),
    recessDepth: defineItem('d', 'Recess depth', '奥行き', 'mm'),
  },
  rows: [
    {
      id: 'tunnel-shotcrete',
      en: 'Tunnel shotcrete',
      ja: '吹付工（トンネル）',
      items: ['shotcreteThickness'],
      draw: drawTunnelShotcrete,
    },
    {
      id: 'rock-bolts',
      en: 'Rock bolts',
      ja: 'ロックボルト工',
      items: [
        'spacing',
        'boltAngle',
        'drillingDepth',
        'holeDiameter',
        'projection',
      ],
      draw: drawRockBolts,
    },
    {
      id: 'steel-ribs',
      en: 'Steel ribs',
      ja: '鋼製支保工',
      items: ['spacing', 'width', 'height'],
      draw: drawSteelRibs,
    },
    {
      id: 'tunnel-lining',
      en: 'Concrete lining',
      ja: '覆工コンクリート工',
      items: LINING_ITEMS,
      draw: drawTunnelLining,
      parameters: {isCutAndCover: false},
    },
    {
      id: 'tunnel-deck',
      en: 'Tunnel deck slab',
      ja: '床版コンクリート工（トンネル）',
      items: ['width', 'thickness'],
      draw: drawTunnelDeck,
    },
    {
      id: 'tunnel-invert',
      en: 'Tunnel invert',
      ja: 'インバート本体工',
      items: ['width', 'thickness', 'totalLength'],
      draw: drawTunnelInvert,
    },
    {
      id: 'tunnel-portal',
      en: 'Tunnel portal',
      ja: '坑門本体工',
      items: [
        'elevation',
        'innerWidth:w1',
        'width:w2',
        'height',
        'totalLength',
      ],
      draw: drawTunnelPortal,
    },
    {
      id: 'cut-and-cover-lining',
      en: 'Cut-and-cover lining',
      ja: '明り巻工',
      items: LINING_ITEMS,
      draw: drawTunnelLining,
      parameters: {isCutAndCover: true},
    },
    {
      id: 'tunnel-center-drain',
      en: 'Tunnel centre drain',
      ja: '中央排水工',
      items: ['width', 'height', 'totalLength'],
      draw: drawCenterDrain,
    },
    {
      id: 'lining-recess',
      en: 'Lining recess',
      ja: '箱抜き',
      items: ['width', 'height', 'recessDepth'],
      draw: drawLiningRecess,
    },
  ],
};
