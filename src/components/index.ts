export * from './backup';
export * from './cairn';
export * from './common';
export * from './form';
export * from './lists';
export * from './reports';
export * from './trails';
