export * from './limits';
export * from './recordMutations';
export * from './scheduleMutations';
export * from './schema';
export * from './routes';
