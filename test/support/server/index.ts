export * from './pullAllRows';
export * from './testAccounts';
export * from './testMutations';
export * from './testServer';
