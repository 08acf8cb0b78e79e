import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';

export type LocationAccess = 'granted' | 'denied' | 'backgroundDenied' | 'switchedOff';

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** When it was measured, in ms since 1970. */
  time: number;
}

const TASK_NAME = 'field-service-location';
// A van in town covers 100 m in about this long.
const FIX_INTERVAL_MS = 10_000;
const ANDROID_13 = 33;

/** Android hides the tracking notice without this. Tracking works whatever the answer. */
async function askToShowNotice(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13) return;
  await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
}

/** With `ask`, shows the system's questions. Neither system checks "always" for us. */
export async function locationAccess({ ask }: { ask: boolean }): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
  const foreground = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!foreground.granted) return 'denied';
  const background = await (ask
    ? Location.requestBackgroundPermissionsAsync()
    : Location.getBackgroundPermissionsAsync());
  if (!background.granted) return 'backgroundDenied';
  if (ask) await askToShowNotice();
  return 'granted';
}

/** Call at module scope: the system may start the app only to hand over fixes. */
export function defineLocationTask(receive: (fixes: Fix[]) => Promise<void>): void {
  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // An error here is a fix that could not be had. The next may come.
    if (error) return;
    await receive(
      data.locations.map(({ coords, timestamp }) => ({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy ?? 0,
        time: timestamp,
      })),
    );
  });
}

/** Android shows the notice for as long as this runs, and starts it only from the foreground. */
export function startLocationUpdates(notice: { title: string; body: string }): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.High,
    // Android would need both the time and the distance to pass, and iOS ignores the time. So
    // every fix is asked for, and the task chooses among them.
    distanceInterval: 0,
    timeInterval: FIX_INTERVAL_MS,
    deferredUpdatesInterval: FIX_INTERVAL_MS,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
  });
}

export async function stopLocationUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
    await Location.stopLocationUpdatesAsync(TASK_NAME);
}
