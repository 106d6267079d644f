export * from '../demoTime';
export * from './interactions';
export * from './renderApp';
