export * from './cairn';
export * from './condition';
export * from './draft';
export * from './report';
export * from './reportList';
export * from './search';
export * from './trail';
