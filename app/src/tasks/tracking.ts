import { isPingDue } from '@field-service/domain';
import { lastFix } from '@field-service/sync';
import { readDeviceSettings } from '@/api/deviceSettings';
import { engine } from '@/api/engine';
import { checkTrackingSwitch } from '@/api/tracking.api';
import { defineLocationTask, stopLocationUpdates } from '@/platform/location';
import { sessionForTask } from './sessionForTask';

defineLocationTask(async (fixes) => {
  const session = await sessionForTask();
  if (!session || !(await checkTrackingSwitch(session))) return stopLocationUpdates();
  const { pingMinutes } = await readDeviceSettings();
  const stored = await session.read(lastFix);
  let last = stored && { ...stored, time: stored.deviceMs };
  for (const fix of fixes) {
    if (!isPingDue(last, fix, pingMinutes)) continue;
    const { time: deviceMs, ...place } = fix;
    await session.recordPing({ ...place, deviceMs });
    last = { ...fix, deviceMs };
  }
  // Android ends an app that it started for this task soon after the task returns.
  await session.pingsSettled();
});

engine.onSession((session) => {
  if (!session) void stopLocationUpdates();
});
