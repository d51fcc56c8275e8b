export { default as FilterChips } from './FilterChips';
export { default as FilterOfferChip } from './FilterOfferChip';
export { default as NoMatches } from './NoMatches';
export { default as ReportCardList } from './ReportCardList';
export { default as SearchField } from './SearchField';
export { default as VirtualList } from './VirtualList';
