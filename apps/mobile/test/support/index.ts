export * from './app';
export * from './flows';
export * from './logic';
export * from './translations';
export * from './user';
