export * from './dateRanges';
export { createCountFigure, formatShare } from './defineReport';
export * from './fileName';
export * from './reports';
export * from './routes';
export * from './safetyEntries';
export * from './schema';
export * from './source';
