import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams } from './routes';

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
          Calendar: {
            path: 'calendar/:day(\\d{4}-\\d{2}-\\d{2})?',
            screens: { Day: '', Week: 'week' },
          },
          JobSearch: 'search',
          Attention: 'attention',
          SyncQueue: 'queue',
        },
      },
      SignInAgain: 'sign-in',
      ServiceJob: 'jobs/:jobId',
      Delivery: 'deliveries/:jobId',
    },
  },
};
