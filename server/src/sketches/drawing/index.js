export * from './dimensions.js';
export * from './extrusion.js';
export * from './geometry.js';
export * from './hatches.js';
export * from './lines.js';
export * from './marks.js';
export * from './shapes.js';
