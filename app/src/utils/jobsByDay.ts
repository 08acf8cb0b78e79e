import type { Job } from '@field-service/domain';
import { addDays, startOfDay } from './dates';

type Slot = Pick<Job, 'scheduledStart' | 'scheduledEnd'>;

/** A job that crosses midnight is on both days. One that ends at midnight is only on the first. */
export function jobsByDay<T extends Slot>(jobs: readonly T[], days: readonly string[]) {
  return days.map((day) => {
    const from = startOfDay(day);
    const until = startOfDay(addDays(day, 1));
    const touches = ({ scheduledStart, scheduledEnd }: Slot) =>
      scheduledStart < until && (scheduledEnd > from || scheduledStart >= from);
    return { day, jobs: jobs.filter(touches) };
  });
}
