import {AppState} from 'react-native';
import {createEmitter} from './createEmitter';

const changes = createEmitter();

/** Makes the preset's AppState mock deliver the events of `setAppState`. */
export const installFakeAppState = () =>
  beforeEach(() => {
    AppState.currentState = 'active';
    AppState.addEventListener = (_type, listener) => ({
      remove: changes.subscribe(listener),
    });
  });

/** @param {'active' | 'background'} appState */
export const setAppState = appState => {
  AppState.currentState = appState;
  changes.emit(appState);
};
