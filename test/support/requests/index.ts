export * from './exampleRequests';
export * from './fieldPaths';
export * from './readDatabaseState';
export * from './sendRequest';
export * from './siteFixture';
