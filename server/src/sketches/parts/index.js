// Parts that the families of several categories share.
export * from './concrete.js';
export * from './equipment.js';
export * from './ground.js';
export * from './measurements.js';
export * from './pipes.js';
export * from './steel.js';
