export * from './batchDraft';
export * from './lastBatches';
export * from './mutations';
export * from './openBatches';
export * from './schema';
export * from './search';
export * from './shelfLife';
