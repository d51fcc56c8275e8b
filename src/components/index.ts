// `form` and `lists` are imported by path, so that launch does not load them or their libraries.
export * from './backup';
export * from './cairn';
export * from './common';
export * from './reports';
