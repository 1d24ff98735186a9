import {
  drawFacedSlope,
  drawNaturalStones,
} from '../families/masonry/facings.js';
import {
  drawBankSteps,
  drawBedProtectionBlocks,
  drawCylinderGabion,
  drawGabionMattress,
  drawStackedGabions,
  drawTimberMattress,
  drawToeRiprap,
} from '../families/revetments/bankProtection.js';
import {defineItem} from '../measuredItems.js';

export const revetments = {
  id: 'revetments',
  name: {en: 'Revetments and bed protection', ja: '護岸・根固め'},
  items: {
    riserHeight: defineItem('h', 'Riser height', '蹴上げ高さ', 'mm'),
    treadLength: defineItem('L', 'Tread length', '踏面長さ', 'mm'),
  },
  rows: [
    {
      id: 'bed-protection-blocks',
      en: 'Bed protection blocks',
      ja: '根固めブロック工',
      items: ['elevation', 'thickness', 'width', 'totalLength'],
      draw: drawBedProtectionBlocks,
    },
    {
      id: 'timber-mattress',
      en: 'Sunken timber mattress',
      ja: '沈床工',
      items: ['elevation', 'width', 'totalLength'],
      draw: drawTimberMattress,
    },
    {
      id: 'riprap',
      en: 'Riprap',
      ja: '捨石工',
      items: ['elevation', 'width', 'totalLength'],
      draw: drawToeRiprap,
    },
    {
      id: 'bank-steps',
      en: 'Bank steps',
      ja: '階段工',
      items: ['width', 'riserHeight', 'treadLength'],
      draw: drawBankSteps,
    },
    {
      id: 'boulder-pitching',
      en: 'Boulder pitching',
      ja: '多自然型護岸工（巨石張り）',
      items: ['elevation', 'slopeLength', 'totalLength'],
      draw: drawFacedSlope,
      parameters: {drawFacing: drawNaturalStones, thickness: 24},
    },
    {
      id: 'boulder-wall',
      en: 'Boulder wall',
      ja: '多自然型護岸工（巨石積み）',
      items: ['elevation', 'slopeLength', 'totalLength'],
      draw: drawFacedSlope,
      parameters: {
        drawFacing: drawNaturalStones,
        thickness: 26,
        isSteep: true,
        hasWater: true,
      },
    },
    {
      id: 'gabion-mattress',
      en: 'Gabion mattress',
      ja: '多自然型護岸工（かごマット）',
      items: ['slopeLength', 'thickness', 'totalLength'],
      draw: drawFacedSlope,
      parameters: {
        drawFacing: drawGabionMattress,
        thickness: 17,
        hasFooting: false,
        hasLevelMark: false,
        symbols: {facing: 't'},
      },
    },
    {
      id: 'cylinder-gabion',
      en: 'Cylinder gabion',
      ja: '羽口工（じゃかご）',
      items: ['slopeLength', 'thickness'],
      draw: drawFacedSlope,
      parameters: {
        drawFacing: drawCylinderGabion,
        thickness: 18,
        hasFooting: false,
        hasLevelMark: false,
        symbols: {facing: 't'},
      },
    },
    {
      id: 'box-gabion',
      en: 'Box gabions',
      ja: '羽口工（ふとんかご）',
      items: ['height', 'totalLength'],
      draw: drawStackedGabions,
      parameters: {hasRigidFrame: false},
    },
    {
      id: 'framed-gabion',
      en: 'Steel-framed gabions',
      ja: '羽口工（かご枠）',
      items: ['height', 'totalLength'],
      draw: drawStackedGabions,
      parameters: {hasRigidFrame: true},
    },
  ],
};
