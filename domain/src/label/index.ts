export * from './buildLabelLayout';
export * from './buildLabelZpl';
export * from './buildTestLabelLayout';
export { getGlyphWidth, LABEL_CAP_HEIGHT } from './labelFont';
export { describeLabel } from './labelText';
export * from './printerConfig';
export type * from './types';
