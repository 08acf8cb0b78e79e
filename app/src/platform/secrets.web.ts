import { preferences } from './preferences';
import type * as Phone from './secrets';

/** A browser has no keychain. The content security policy keeps other scripts off the page. */
export const secrets: typeof Phone.secrets = {
  get: (key) => preferences.get(`secret.${key}`),
  set: (key, value) => preferences.set(`secret.${key}`, value),
  remove: (key) => preferences.remove(`secret.${key}`),
};
