export * from './binarySearch';
export * from './calendar';
export * from './formatting';
export * from './text';
