export { default as CairnCounter } from './CairnCounter';
