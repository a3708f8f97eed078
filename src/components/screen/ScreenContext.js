import {createContext} from 'react';

/**
 * The place of a screen in the navigation. `isPane` is true beside another
 * screen on a tablet; `hasTabBar` means that a bar below it covers the bottom inset.
 */
const ScreenContext = createContext({
  canGoBack: false,
  isTabScreen: true,
  isPane: false,
  hasTabBar: false,
});

export default ScreenContext;
