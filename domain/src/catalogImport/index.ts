export * from './exportRows';
export { COLUMN_TITLES } from './header';
export { parseCatalogCsv, parseCatalogFile } from './parseCatalogCsv';
export * from './reviewImport';
export * from './routes';
export * from './schema';
