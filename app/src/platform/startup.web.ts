// Runs before any other module.
import { config } from 'zod';

// The page's content security policy forbids `new Function`. zod reads this as a schema is built.
config({ jitless: true });

// Browsers offer service workers only on HTTPS and localhost.
if (!__DEV__ && window.isSecureContext) void navigator.serviceWorker.register('/service-worker.js');
