import { Platform } from 'react-native';

/** The style of a view that follows fingers itself. A browser would otherwise zoom the whole page. */
export const OWN_GESTURES: object = Platform.select({ web: { touchAction: 'none' }, default: {} });
