import path from 'node:path';

/** The server workspace. This file and the bundles in `dist/` are both one level below it. */
export const SERVER_DIRECTORY = path.resolve(__dirname, '..');
