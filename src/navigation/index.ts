export { default as RootNavigator } from './RootNavigator';
