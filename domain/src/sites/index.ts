export * from './administration';
export * from './mutations';
export * from './schema';
export * from './routes';
export * from './timezoneChange';
