export * from './delivery';
export * from './filters';
export {
  calculateItemStock,
  getActiveThreshold,
  isInCatalog,
  type ItemStock,
  type StockRows,
} from './itemStock';
export * from './lowStock';
export * from './summary';
export * from './stockCount';
