export * from './auth';
export * from './batches';
export * from './catalog';
export * from './organizations';
export * from './records';
export * from './shopping';
export * from './siteSettings';
export * from './users';
export { processedMutations } from './sync';
