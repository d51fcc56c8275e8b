export { default as RenameTrailDialog } from './RenameTrailDialog';
export { default as TrailRow } from './TrailRow';
export { default as YearStrip } from './YearStrip';
