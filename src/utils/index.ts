export * from './binarySearch';
export * from './calendar';
export * from './folding';
export * from './formatting';
export * from './tap';
export * from './text';
export * from './textWidth';
