export * from '../fake-api/records';
export * from '../fake-api/reference-totp';
export * from './app';
export * from './environment';
export * from './flows';
export * from './seed';
export * from './translations';
export * from './user';
