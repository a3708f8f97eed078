const POSITION_OPTIONS = {timeout: 15000, maximumAge: 0};

function toPosition({coords}) {
  const {latitude: lat, longitude: lng, accuracy} = coords;
  return {lat, lng, accuracy};
}

async function getPermission() {
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  return state === 'prompt' ? 'undetermined' : state;
}

function getCurrentPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS);
  }).then(toPosition);
}

export const geolocation = {
  getPermission,
  getCurrentPosition,
  async requestPermission() {
    // A browser prompts only when a position is requested.
    await Promise.allSettled([getCurrentPosition()]);
    return getPermission();
  },
  watchPosition(listener) {
    const watchId = navigator.geolocation.watchPosition(position =>
      listener(toPosition(position)),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
