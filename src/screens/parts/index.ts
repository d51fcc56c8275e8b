export { default as JournalNotices } from './JournalNotices';
export { default as LogReportButton } from './LogReportButton';
export { default as NoReportMatches } from './NoReportMatches';
export { default as RenameTrailButton } from './RenameTrailButton';
export { default as StartOverButton } from './StartOverButton';
export { useFailureMessage } from './useFailureMessage';
export { useFilteredReports } from './useFilteredReports';
export { useReportCardActions } from './useReportCardActions';
