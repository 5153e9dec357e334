export const SECURE_STORE_KEYS = { databaseKey: 'database-key', pin: 'pin' } as const;
