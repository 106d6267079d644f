export * from './coolingRecord';
export * from './mutations';
export * from './rules';
export * from './schema';
