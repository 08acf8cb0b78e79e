// Tests run the bundle that users get, so it must match the source.
export { buildCommand as default } from '../../scripts/lib/outputs.js';
