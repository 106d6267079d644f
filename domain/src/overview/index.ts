export * from './buildOverview';
export * from './routes';
