export * from './colors';
export * from './conditions';
export * from './metrics';
export * from './scene';
export * from './surfaces';
export * from './typography';
