import { DEFAULT_DAYS_AHEAD, MAX_DAYS_AHEAD, MAX_LABEL_CHARS } from '@field-service/domain';
import type { SyncPorts } from '../ports';

const DEVICE_ID_KEY = 'device-id';
const DAYS_AHEAD_KEY = 'days-ahead';

/** What belongs to the device rather than to an account. */
export class DevicePreferences {
  private constructor(
    private readonly ports: SyncPorts,
    readonly deviceId: string,
    private days: number,
  ) {}

  static async load(ports: SyncPorts): Promise<DevicePreferences> {
    let deviceId = await ports.preferences.get(DEVICE_ID_KEY);
    if (deviceId === null) await ports.preferences.set(DEVICE_ID_KEY, (deviceId = ports.newId()));
    const days = Number((await ports.preferences.get(DAYS_AHEAD_KEY)) ?? DEFAULT_DAYS_AHEAD);
    return new DevicePreferences(ports, deviceId, days);
  }

  /** How the device names itself to the server. */
  get identity(): { deviceId: string; deviceModel: string } {
    const deviceModel = this.ports.deviceModel.slice(0, MAX_LABEL_CHARS);
    return { deviceId: this.deviceId, deviceModel };
  }

  get daysAhead(): number {
    return this.days;
  }

  async setDaysAhead(days: number): Promise<void> {
    if (!Number.isInteger(days) || days < 0 || days > MAX_DAYS_AHEAD) {
      throw new RangeError(`The download range is 0 to ${MAX_DAYS_AHEAD} days`);
    }
    await this.ports.preferences.set(DAYS_AHEAD_KEY, String(days));
    this.days = days;
  }
}
