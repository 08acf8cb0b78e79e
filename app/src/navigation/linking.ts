import type { LinkingOptions, PathConfig } from '@react-navigation/native';
import type { CalendarParams, JobTabParams, RootParams } from './routes';

const calendar: PathConfig<CalendarParams> = {
  path: 'calendar/:day(\\d{4}-\\d{2}-\\d{2})?',
  screens: { Day: '', Week: 'week' },
};

const job = (path: string): PathConfig<JobTabParams> => ({
  path,
  screens: {
    Details: '',
    History: 'history',
    Parts: 'parts',
    Charges: 'charges',
    Photos: 'photos',
  },
});

/**
 * Each screen's address, so that a browser's Back and reload keep the user's place. None may start
 * with one of the API's paths: /auth, /sync, /office, /attachments or /locations.
 */
export const linking: LinkingOptions<RootParams> = {
  prefixes: [],
  config: {
    initialRouteName: 'Menu',
    screens: {
      Menu: {
        initialRouteName: 'Calendar',
        screens: {
          Calendar: calendar,
          JobSearch: 'search',
          FindEngineers: 'engineers',
          Attention: 'attention',
          Phones: 'phones',
          SyncQueue: 'queue',
          Settings: 'settings',
        },
      },
      ServiceJob: job('jobs/:jobId'),
      Delivery: job('deliveries/:jobId'),
      Signature: 'jobs/:jobId/signature',
      PrintPreview: 'jobs/:jobId/print/:document',
      CustomerBill: 'jobs/:jobId/bill',
      SerialEntry: 'jobs/:jobId/serials',
      TakePayment: 'jobs/:jobId/payment',
      PartsPicker: 'jobs/:jobId/assign-part',
    },
  },
};
