import { PING_MINUTES } from '@field-service/domain';
import { preferences } from '@/platform/preferences';
import type { PaperSize } from '@/printing/paper';

export interface DeviceSettings {
  paper: PaperSize;
  pingMinutes: number;
  /** This device's own switch: the id of the user who turned tracking on here, or empty. */
  trackedUser: string;
}

export async function readDeviceSettings(): Promise<DeviceSettings> {
  return {
    paper: ((await preferences.get('paper')) ?? 'a4') as PaperSize,
    pingMinutes: Number((await preferences.get('pingMinutes')) ?? PING_MINUTES.usual),
    trackedUser: (await preferences.get('trackedUser')) ?? '',
  };
}

export async function writeDeviceSettings(patch: Partial<DeviceSettings>): Promise<void> {
  for (const [key, value] of Object.entries(patch)) await preferences.set(key, String(value));
}
