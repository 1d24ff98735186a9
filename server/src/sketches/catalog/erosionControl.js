import {
  drawCheckDamProfile,
  drawCheckDamSideWall,
  drawConcreteCheckDam,
  drawErectionTower,
  drawOpenCheckDam,
  drawSteelCribCheckDam,
  drawSteelSideWall,
} from '../families/erosionControl/checkDams.js';
import {
  drawCompositePile,
  drawDrainageBoring,
  drawDrainageWell,
  drawHillsideDrain,
} from '../families/erosionControl/landslideWorks.js';
import {drawBoulderFishway} from '../families/riverWorks/fishways.js';
import {drawApron} from '../families/riverWorks/weirs.js';
import {defineItem} from '../measuredItems.js';
import {CAST_CHANNEL_ITEMS} from './itemSets.js';

const CLOSED_DAM_ITEMS = [
  'elevation',
  'topWidth',
  'baseWidth',
  'notchWidth',
  'damLength:L1',
  'damLength:L2',
];

export const erosionControl = {
  id: 'erosion-control',
  name: {en: 'Erosion control', ja: '砂防'},
  items: {
    collarWidth: defineItem('w', 'Collar width', '巻立て幅', 'mm'),
    collarThickness: defineItem('t', 'Collar thickness', '巻立て厚さ', 'mm'),
    downstreamLean: defineItem(null, 'Downstream lean', '下流側倒れ', 'mm'),
  },
  rows: [
    {
      id: 'concrete-check-dam',
      en: 'Concrete check dam',
      ja: 'コンクリート堰堤本体工',
      items: CLOSED_DAM_ITEMS,
      draw: drawConcreteCheckDam,
    },
    {
      id: 'check-dam-side-wall',
      en: 'Check dam concrete side wall',
      ja: 'コンクリート側壁工',
      items: ['elevation', 'topWidth', 'baseWidth', 'length'],
      draw: drawCheckDamSideWall,
    },
    {
      id: 'check-dam-apron',
      en: 'Check dam apron',
      ja: '水叩工（コンクリート堰堤）',
      items: ['elevation', 'width', 'thickness', 'totalLength'],
      draw: drawApron,
      parameters: {drawUpstream: drawCheckDamProfile},
    },
    {
      id: 'closed-steel-check-dam',
      en: 'Steel check dam (closed)',
      ja: '鋼製堰堤本体工（不透過型）',
      items: CLOSED_DAM_ITEMS,
      draw: drawSteelCribCheckDam,
    },
    {
      id: 'open-steel-check-dam',
      en: 'Steel check dam (open)',
      ja: '鋼製堰堤本体工（透過型）',
      items: [
        'damLength',
        'damLength:ℓ',
        'baseWidth:W',
        'topWidth:w',
        'height:H',
      ],
      draw: drawOpenCheckDam,
    },
    {
      id: 'check-dam-falsework',
      en: 'Steel check dam falsework fabrication',
      ja: '鋼製堰堤仮設材製作工',
      items: ['memberLength'],
      draw: drawErectionTower,
    },
    {
      id: 'steel-side-wall',
      en: 'Steel side wall',
      ja: '鋼製側壁工',
      items: [
        'crestElevation',
        'length',
        'topWidth',
        'baseWidth',
        'downstreamLean',
        'height',
      ],
      draw: drawSteelSideWall,
    },
    {
      id: 'torrent-fishway',
      en: 'Torrent fishway',
      ja: '魚道工（砂防）',
      items: CAST_CHANNEL_ITEMS,
      draw: drawBoulderFishway,
    },
    {
      id: 'hillside-drain',
      en: 'Hillside channel with subdrain',
      ja: '山腹明暗渠工',
      items: [
        'elevation',
        'thickness',
        'innerWidth:w1',
        'bottomWidth',
        'innerHeight:h1',
        'depth:h2',
        'totalLength',
      ],
      draw: drawHillsideDrain,
    },
    {
      id: 'drainage-boring',
      en: 'Drainage boring',
      ja: '集排水ボーリング工',
      items: ['drillingDepth', 'positionError', 'drillingDirection'],
      draw: drawDrainageBoring,
    },
    {
      id: 'drainage-well',
      en: 'Drainage well',
      ja: '集水井工',
      items: [
        'elevation',
        'eccentricity',
        'length',
        'collarWidth',
        'collarThickness',
      ],
      draw: drawDrainageWell,
    },
    {
      id: 'composite-pile',
      en: 'Composite landslide pile',
      ja: '合成杭工',
      items: ['elevation', 'eccentricity'],
      draw: drawCompositePile,
    },
  ],
};
