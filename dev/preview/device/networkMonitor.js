const listeners = new Set();

function notifyListeners() {
  listeners.forEach(listener => listener(navigator.onLine));
}

window.addEventListener('online', notifyListeners);
window.addEventListener('offline', notifyListeners);

export const networkMonitor = {
  // Like NetInfo, it reports the current state to each new listener.
  subscribe(listener) {
    listeners.add(listener);
    listener(navigator.onLine);
    return () => listeners.delete(listener);
  },
  refresh: async () => notifyListeners(),
};
