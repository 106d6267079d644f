export * from './discards';
export * from './lineage';
export * from './routes';
export * from './search';
