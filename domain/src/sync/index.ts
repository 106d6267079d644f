export * from './replicaWindow';
export * from './routes';
export * from './tables';
