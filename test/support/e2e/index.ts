export { expect } from '@playwright/test';
export { captureScreen } from './captureScreen';
export { test } from './fixtures';
