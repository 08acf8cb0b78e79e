// Runs before any other module.
import { config } from 'zod';

// The page's content security policy forbids `new Function`. zod reads this as a schema is built.
config({ jitless: true });
