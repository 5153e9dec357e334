import path from 'node:path';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.resolve(MOBILE_DIRECTORY, '../server');
export const SERVER_BINARY_PATH = path.join(SERVER_DIRECTORY, 'bin/dev');
export const PREVIEW_DIRECTORY = path.resolve(MOBILE_DIRECTORY, process.env.PREVIEW_DIRECTORY ?? 'dev/dist');
