export { default as ConditionBadge } from './ConditionBadge';
export { default as ConditionSwatch } from './ConditionSwatch';
export { default as RecentReports } from './RecentReports';
export { default as ReportCard, type ReportCardProps } from './ReportCard';
