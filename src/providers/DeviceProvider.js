import {createContext, useContext} from 'react';

const DeviceContext = createContext(null);
const ConfigContext = createContext(null);

export const useDevice = () => useContext(DeviceContext);

export const useConfig = () => useContext(ConfigContext);

/** Provides the device adapters and the configuration that the entry point built. */
const DeviceProvider = ({device, config, children}) => (
  <DeviceContext value={device}>
    <ConfigContext value={config}>{children}</ConfigContext>
  </DeviceContext>
);

export default DeviceProvider;
