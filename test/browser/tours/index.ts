export * from './backup';
export * from './empty';
export * from './filing';
export * from './notes';
export * from './record';
export * from './settings';
export * from './timeline';
