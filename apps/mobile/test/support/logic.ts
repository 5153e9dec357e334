// For tests that render nothing. It does not load the router, which takes seconds.
export * from '../fake-api/records';
export * from '../fake-api/reference-totp';
export * from './clock';
export * from './environment';
export * from './seed';
