// One line per namespace. The name exported here is the one given to `useTranslation`.
export { default as common } from './common.json';
export { default as calendar } from './calendar.json';
export { default as startup } from './startup.json';
