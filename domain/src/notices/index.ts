export * from './listNotices';
