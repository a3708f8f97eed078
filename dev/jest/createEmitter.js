/** Returns `subscribe`, in the shape of the device's subscriptions, and `emit`. */
export const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
  };
};
