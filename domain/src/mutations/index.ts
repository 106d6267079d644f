export * from './applyMutation';
export * from './defineMutation';
export * from './definitions';
