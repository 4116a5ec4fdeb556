import {createContext} from 'react';

/** Takes every screen down and starts the library again. Resolves to whether it opened. */
export const ReopenLibrary = createContext(null);
