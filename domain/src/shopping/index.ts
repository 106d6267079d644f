export * from './history';
export * from './intents';
export * from './lines';
export * from './lists';
export * from './mutations';
export * from './prices';
export * from './routes';
export * from './schema';
