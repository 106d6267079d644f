export * from './filters';
export { calculateItemStock, type ItemStock, type StockRows } from './itemStock';
export * from './lowStock';
export * from './summary';
