export * from './authRoutes';
export * from './permissions';
export * from './schema';
