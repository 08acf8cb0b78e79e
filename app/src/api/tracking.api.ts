import { people, type Session } from '@field-service/sync';
import { readDeviceSettings, writeDeviceSettings } from './deviceSettings';

/**
 * Whether this device's own switch is on. Tracking that the user has turned off anywhere turns the
 * switch off too, so that nothing done on another device can start this one again.
 */
export async function checkTrackingSwitch(session: Session): Promise<boolean> {
  if ((await readDeviceSettings()).trackedUser !== session.account.userId) return false;
  const { trackingEnabled } = (await session.read(people)).user;
  if (!trackingEnabled) await writeDeviceSettings({ trackedUser: '' });
  return trackingEnabled;
}
