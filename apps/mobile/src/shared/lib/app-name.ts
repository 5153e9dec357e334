/** The brand name, which is the same in every language. */
export const APP_NAME = 'Mohar';
