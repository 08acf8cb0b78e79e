export * from './digits';
export * from './phoneNumbers';
export * from './search';
