export * from './lines';
export * from './mutations';
export * from './schema';
export * from './routes';
