// One line per namespace. The name exported here is the one given to `useTranslation`.
export { default as common } from './common.json';
