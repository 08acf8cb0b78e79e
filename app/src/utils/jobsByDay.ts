import type { JobListing } from '@field-service/sync';
import { addDays, startOfDay } from './dates';

/** A job that crosses midnight is on both days. One that ends at midnight is only on the first. */
export function jobsByDay(listings: readonly JobListing[], days: readonly string[]) {
  return days.map((day) => {
    const from = startOfDay(day);
    const until = startOfDay(addDays(day, 1));
    const touches = ({ job: { scheduledStart, scheduledEnd } }: JobListing) =>
      scheduledStart < until && (scheduledEnd > from || scheduledStart >= from);
    return { day, listings: listings.filter(touches) };
  });
}
