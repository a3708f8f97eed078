import {createContext} from 'react';

/** The ScreenDefinitions by name. A context, since screens cannot import the list that imports them. */
export const ScreensContext = createContext({});

/** The params of the detail that is open beside a list, or null. */
export const SelectedDetailContext = createContext(null);
