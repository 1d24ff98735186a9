export * from './blackboard/index.js';
export * from './common/index.js';
export * from './delivery/index.js';
export * from './measurement/index.js';
export * from './photo/index.js';
export * from './project/index.js';
export * from './reports/index.js';
export * from './transfer/index.js';
