import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Returns the time in epoch milliseconds, and re-renders the caller every `intervalMs`. */
const useNow = (intervalMs = 60_000) => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const interval = setInterval(updateNow, intervalMs);
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
};

export default useNow;
