export * from './lines';
export * from './mutations';
export * from './savedRuns';
export * from './schema';
