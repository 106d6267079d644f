export * from './pullAllRows';
export * from './setUpTestOrganization';
export * from './testAccounts';
export * from './testMutations';
export * from './testServer';
