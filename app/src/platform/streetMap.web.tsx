import type * as Phone from './streetMap';

/** Map tiles would come from a hosted service. */
export const StreetMap: typeof Phone.StreetMap = null;
