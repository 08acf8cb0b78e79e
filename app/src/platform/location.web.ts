import type * as Phone from './location';

// Asked for on a timer, because a browser's `watchPosition` is silent while the device is still.
const FIX_INTERVAL_MS = 10_000;

let receiver: Parameters<typeof Phone.defineLocationTask>[0] | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

const locate = () =>
  new Promise<GeolocationPosition | GeolocationPositionError>((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, {
      enableHighAccuracy: true,
      timeout: FIX_INTERVAL_MS,
    }),
  );

export const locationAccess: typeof Phone.locationAccess = async ({ ask }) => {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'prompt') return state;
  // Some browsers forget the answer with each page, and ask again at the first fix.
  if (!ask) return 'granted';
  const answer = await locate();
  return 'code' in answer && answer.code === answer.PERMISSION_DENIED ? 'denied' : 'granted';
};

export const defineLocationTask: typeof Phone.defineLocationTask = (receive) => {
  receiver = receive;
};

async function takeFix() {
  const answer = await locate();
  if (!('coords' in answer) || timer === undefined) return;
  const { latitude, longitude, accuracy } = answer.coords;
  await receiver?.([
    { lat: latitude, lng: longitude, accuracyM: accuracy, time: answer.timestamp },
  ]);
}

export const startLocationUpdates: typeof Phone.startLocationUpdates = async () => {
  timer ??= setInterval(takeFix, FIX_INTERVAL_MS);
  void takeFix();
};

export const stopLocationUpdates: typeof Phone.stopLocationUpdates = async () => {
  clearInterval(timer);
  timer = undefined;
};
