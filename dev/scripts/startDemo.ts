import { describeTestLogins } from './describeTestLogins';
import { buildPreviewCommand, PREVIEW_URL, runBundlers } from './runBundlers';

console.log(`\nBrowser preview, on the in-memory server: ${PREVIEW_URL}\n`);
console.log(describeTestLogins());
void runBundlers([buildPreviewCommand()]);
