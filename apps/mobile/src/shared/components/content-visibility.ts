import { createContext } from 'react';

/** True while the PIN guard or the app-switcher cover hides a screen. Its modals must close too. */
export const IsContentHiddenContext = createContext(false);
