export * from './fakeKitchen';
export * from './testDevice';
