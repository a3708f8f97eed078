import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';

import {createStore} from '~redux/store';

/** Provides the store. The session is `restoring` until the disk has been read. */
const StoreProvider = ({device, config, children}) => {
  const [{store, start}] = useState(() => createStore({device, config}));
  useEffect(start, [start]);
  return <Provider store={store}>{children}</Provider>;
};

export default StoreProvider;
