import {drawServiceHandhole} from '../families/drainage/pits.js';
import {
  drawAccessBox,
  drawCastDuct,
  drawCollarJoint,
  drawDuctBank,
  drawDuctMembrane,
  drawMembraneProtection,
  drawPrecastDuct,
  drawWaterproofingWall,
} from '../families/utilityDucts/ducts.js';
import {defineItem} from '../measuredItems.js';
import {PIT_ITEMS} from './itemSets.js';

export const utilityDucts = {
  id: 'utility-ducts',
  name: {en: 'Utility ducts', ja: '共同溝・電線共同溝'},
  items: {
    blockLength: defineItem('L', 'Block length', 'ブロック長', 'm'),
  },
  rows: [
    {
      id: 'cast-utility-tunnel',
      en: 'Utility tunnel (cast in place)',
      ja: '共同溝（現場打躯体工）',
      items: [
        'elevation',
        'thickness',
        'innerWidth',
        'innerHeight',
        'blockLength',
      ],
      draw: drawCastDuct,
    },
    {
      id: 'precast-utility-tunnel',
      en: 'Utility tunnel (precast)',
      ja: '共同溝（プレキャスト躯体工）',
      items: ['elevation', 'totalLength'],
      draw: drawPrecastDuct,
    },
    {
      id: 'collar-joint',
      en: 'Collar joint',
      ja: 'カラー継手工',
      items: ['thickness', 'width', 'length'],
      draw: drawCollarJoint,
    },
    {
      id: 'duct-waterproofing',
      en: 'Waterproofing membrane',
      ja: '防水工（防水）',
      items: ['width'],
      draw: drawDuctMembrane,
    },
    {
      id: 'duct-waterproofing-protection',
      en: 'Waterproofing protection layer',
      ja: '防水工（防水保護工）',
      items: ['thickness'],
      draw: drawMembraneProtection,
    },
    {
      id: 'duct-waterproofing-wall',
      en: 'Waterproofing wall',
      ja: '防水工（防水壁）',
      items: ['height', 'width', 'thickness'],
      draw: drawWaterproofingWall,
    },
    {
      id: 'duct-bank',
      en: 'Cable duct bank',
      ja: '電線共同溝（管路部）',
      items: ['burialDepth', 'totalLength'],
      draw: drawDuctBank,
    },
    {
      id: 'duct-access-box',
      en: 'Precast cable access box',
      ja: '電線共同溝（特殊部プレキャストボックス）',
      items: ['elevation'],
      draw: drawAccessBox,
    },
    {
      id: 'duct-handhole',
      en: 'Cable duct handhole',
      ja: '電線共同溝（ハンドホール）',
      items: PIT_ITEMS,
      draw: drawServiceHandhole,
    },
  ],
};
