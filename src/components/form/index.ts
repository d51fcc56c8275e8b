export { default as ReportForm } from './ReportForm';
export { default as SaveButton } from './SaveButton';
