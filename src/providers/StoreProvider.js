import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import {createStore} from '~redux/store';

/** Provides the store. The session is `restoring` until the disk has been read. */
const StoreProvider = ({device, config, children}) => {
  const [store, setStore] = useState(null);

  // A store starts only once, and Fast Refresh runs an effect again.
  useEffect(() => {
    const created = createStore({device, config});
    setStore(created.store);
    return created.start();
  }, [device, config]);

  return store && <Provider store={store}>{children}</Provider>;
};

export default StoreProvider;
