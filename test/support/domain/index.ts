export * from './intents';
export * from './rowBuilders';
export * from './TestKitchen';
export * from './testValues';
