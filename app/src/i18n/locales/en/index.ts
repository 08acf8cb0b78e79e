// One line per namespace. The name exported here is the one given to `useTranslation`.
export { default as common } from './common.json';
export { default as calendar } from './calendar.json';
export { default as startup } from './startup.json';
export { default as engineers } from './engineers.json';
export { default as photos } from './photos.json';
export { default as print } from './print.json';
export { default as settings } from './settings.json';
export { default as signature } from './signature.json';
export { default as account } from './account.json';
export { default as attention } from './attention.json';
export { default as saving } from './saving.json';
export { default as sync } from './sync.json';
export { default as job } from './job.json';
export { default as money } from './money.json';
export { default as fieldwork } from './fieldwork.json';
export { default as typing } from './typing.json';
export { default as notes } from './notes.json';
