import { createContext } from 'react';

/** The height of the tab bar below the current screen, its safe area included. */
export const TabBarHeightContext = createContext(0);
