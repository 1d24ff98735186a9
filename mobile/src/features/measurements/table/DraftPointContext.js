import {createContext} from 'react';

/** The active point with the draft's value. A key press renders this context's consumers, and not the list. */
export const DraftPointContext = createContext(null);
