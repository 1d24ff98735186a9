import {clipPolyline, createClipper} from './clipping.js';
import {
  closePolygon,
  getBounds,
  getPolarPoint,
  rotatePoints,
  spreadValues,
  translatePoints,
} from './geometry.js';
import {drawOutline, drawTextureLine, drawThinOutline} from './marks.js';
import {buildRectangle} from './shapes.js';

// Successive multiples of the golden angle look random but are reproducible,
// so the pack's ETag is the same on every build.
const GOLDEN_ANGLE = 137.5;

function buildParticle(radii) {
  return closePolygon(
    radii.map((radius, index) =>
      getPolarPoint([0, 0], radius, (360 * index) / radii.length),
    ),
  );
}

const GRAIN = buildParticle([0.4, 0.4, 0.4]);
const AGGREGATE = buildParticle([1.9, 1.9, 1.9]);
const PEBBLE = buildParticle([1.6, 1.6, 1.6, 1.6, 1.6, 1.6, 1.6]);
const COBBLE = buildParticle([2.3, 2.3, 2.3, 2.3, 2.3, 2.3, 2.3, 2.3]);
const CHIP = buildParticle([2.5, 1.5, 2.3, 1.7]);
const BOULDER = buildParticle([5, 4.2, 4.8, 4.4, 5, 3.9]);
const DASH = [
  [-2.5, 0],
  [2.5, 0],
];
const SLASH = rotatePoints(DASH, -50);

// margin is the least distance from a particle to the outline.
const PATTERNS = {
  concrete: {
    particles: [AGGREGATE, GRAIN, GRAIN],
    spacing: [9, 8],
    margin: 1.2,
    isIrregular: true,
  },
  gravel: {particles: [PEBBLE], spacing: [12, 7], margin: 0.8},
  crushedStone: {particles: [CHIP], spacing: [10, 7.5], isIrregular: true},
  stone: {
    particles: [BOULDER],
    spacing: [10.5, 9],
    isIrregular: true,
    isClipped: true,
  },
  porous: {particles: [COBBLE], spacing: [5.6, 5.4]},
  sand: {particles: [GRAIN], spacing: [7, 5]},
  soil: {particles: [SLASH, GRAIN], spacing: [10, 9]},
  clay: {particles: [DASH], spacing: [12, 6]},
  asphalt: {lineAngles: [-45], lineSpacing: 3.2},
  binder: {lineAngles: [45], lineSpacing: 4},
  steel: {lineAngles: [45], lineSpacing: 2.4},
  existing: {lineAngles: [45], lineSpacing: 7},
  stabilized: {lineAngles: [45, -45], lineSpacing: 6},
  mesh: {lineAngles: [0, 90], lineSpacing: 5},
};

function buildHatchLines(region, angle, spacing) {
  const {left, top, right, bottom} = getBounds(rotatePoints(region[0], -angle));
  const lines = [];
  for (let y = top + spacing / 2; y < bottom; y += spacing) {
    const start = [left - 1, y];
    const end = [right + 1, y];
    lines.push(...clipPolyline(rotatePoints([start, end], angle), region));
  }
  return lines;
}

/** Returns staggered rows of particles that cover the bounds of polygon. */
function scatterParticles(polygon, {particles, spacing, isIrregular}) {
  const [columnSpacing, rowSpacing] = spacing;
  const {left, top, right, bottom} = getBounds(polygon);
  const rowCount = Math.max(1, Math.round((bottom - top) / rowSpacing));
  const columnCount = Math.ceil((right - left) / columnSpacing) + 1;
  const rowPositions = spreadValues(
    top + rowSpacing / 2,
    bottom - rowSpacing / 2,
    rowCount,
  );
  return rowPositions.flatMap((y, rowIndex) =>
    Array.from({length: columnCount}, (_, columnIndex) => {
      const stagger = rowIndex % 2 === 0 ? 0.5 : 0;
      const x = left + (columnIndex + stagger) * columnSpacing;
      const sequenceIndex = columnIndex + rowIndex * 5;
      const particle = particles[sequenceIndex % particles.length];
      const rotation = isIrregular ? sequenceIndex * GOLDEN_ANGLE : 0;
      return translatePoints(rotatePoints(particle, rotation), [x, y]);
    }),
  );
}

function buildFootprint(particle, margin) {
  const {left, top, right, bottom} = getBounds(particle);
  return closePolygon(
    buildRectangle(
      left - margin,
      top - margin,
      right + margin,
      bottom + margin,
    ),
  );
}

function buildPattern(region, pattern) {
  if (pattern.lineAngles) {
    return pattern.lineAngles.flatMap(angle =>
      buildHatchLines(region, angle, pattern.lineSpacing),
    );
  }
  const particles = scatterParticles(region[0], pattern);
  if (pattern.isClipped) {
    return particles.flatMap(createClipper(region));
  }
  const listOutsideParts = createClipper(region, {keepInside: false});
  return particles.filter(particle => {
    const footprint = pattern.margin
      ? buildFootprint(particle, pattern.margin)
      : particle;
    return listOutsideParts(footprint).length === 0;
  });
}

/**
 * Fills polygon, except its holes, with the pattern of material. angle rotates
 * the pattern so that its rows follow a sloping layer.
 */
export function drawHatch(polygon, material, {holes = [], angle = 0} = {}) {
  const pattern = PATTERNS[material];
  if (!pattern) {
    throw new Error(`Unknown hatch material "${material}"`);
  }
  const region = [polygon, ...holes].map(ring => rotatePoints(ring, -angle));
  return buildPattern(region, pattern).map(polyline =>
    drawTextureLine(...rotatePoints(polyline, angle)),
  );
}

/** Draws the measured structure: a bold outline and its material. */
export function drawSection(polygon, material, {holes = [], angle} = {}) {
  return [
    [polygon, ...holes].map(drawOutline),
    drawHatch(polygon, material, {holes, angle}),
  ];
}

/** Draws a neighbouring part: a thin outline and its material. */
export function drawThinSection(polygon, material, {holes = [], angle} = {}) {
  return [
    [polygon, ...holes].map(drawThinOutline),
    drawHatch(polygon, material, {holes, angle}),
  ];
}
