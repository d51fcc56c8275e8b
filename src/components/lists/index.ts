export { default as NoMatches } from './NoMatches';
export { default as ReportCardList } from './ReportCardList';
export { default as SearchField } from './SearchField';
export { default as TrailFilterChip } from './TrailFilterChip';
export { default as TrailRow } from './TrailRow';
export { default as VirtualList } from './VirtualList';
export { default as YearStrip } from './YearStrip';
