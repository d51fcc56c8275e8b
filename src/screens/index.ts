import type { ComponentType } from 'react';

export { default as DashboardScreen } from './DashboardScreen';
export { default as FailureBoundary } from './FailureBoundary';

// Each `require` evaluates a screen and its libraries from the bundle, on the first visit.
/* eslint-disable @typescript-eslint/no-require-imports */
export const loadAddReportScreen = (): ComponentType => require('./AddReportScreen').default;
export const loadBackupScreen = (): ComponentType => require('./BackupScreen').default;
export const loadEditReportScreen = (): ComponentType => require('./EditReportScreen').default;
export const loadReportsScreen = (): ComponentType => require('./ReportsScreen').default;
export const loadTrailsScreen = (): ComponentType => require('./TrailsScreen').default;
