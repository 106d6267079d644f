export * from './intents';
export * from './mutationExamples';
export * from './rowBuilders';
export * from './TestKitchen';
export * from './testValues';
