export * from './binarySearch';
export * from './calendar';
export * from './eventPoint';
export * from './formatting';
export * from './text';
