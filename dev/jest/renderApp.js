import {render} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import App from '../../src/App';
import {
  advanceTime,
  config,
  flushPromises,
  startSignedInStore,
} from './testPhone';

const PHONE_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
// Covers the store's batched updates and the navigator's first frame.
const STARTUP_MS = 100;

/**
 * Renders the whole app on a phone from `createTestPhone`.
 *
 * @param {object} [options]
 * @param {string} [options.signInAs] The id of an employee in dev/fakeServer/account.js.
 *   Without it, the app starts from what the phone has stored, as after a restart.
 * @param {string} [options.link] A deep-link path to open, such as `jobs/1`.
 * @param {number} [options.width] The window's width; a tablet from 768.
 * @param {object[]} [options.screens] Replaces the registered screens.
 */
export const renderApp = async (
  phone,
  {signInAs, link, width, screens} = {},
) => {
  if (signInAs) {
    const app = await startSignedInStore(phone, signInAs);
    await app.stop();
  }
  const window = {...PHONE_WINDOW, ...(width && {width})};
  Dimensions.set({window, screen: window});
  phone.device.systemBrowser.getInitialUrl.mockResolvedValue(
    link ? `crewsquare://${link}` : null,
  );
  const view = render(
    <App device={phone.device} config={config} screens={screens} />,
  );
  await flushPromises();
  await advanceTime(STARTUP_MS);
  return view;
};
