export { default as AddReportScreen } from './AddReportScreen';
export { default as BackupScreen } from './BackupScreen';
export { default as DashboardScreen } from './DashboardScreen';
export { default as EditReportScreen } from './EditReportScreen';
export { default as FailureBoundary } from './FailureBoundary';
export { default as ReportsScreen } from './ReportsScreen';
export { default as TrailsScreen } from './TrailsScreen';
