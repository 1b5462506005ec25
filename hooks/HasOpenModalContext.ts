import { createContext } from 'react';

/** Holds a function, so that opening a dialog renders no screen that only asks in an event handler. */
export const HasOpenModalContext = createContext<() => boolean>(() => false);
