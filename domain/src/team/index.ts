export * from './peopleRules';
export * from './routes';
export * from './schema';
