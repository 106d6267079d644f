export * from './mutations';
export * from './schema';
