export * from './defineRoute';
export * from './routes';
