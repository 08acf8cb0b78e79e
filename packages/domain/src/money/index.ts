export * from './arithmetic';
export * from './bill';
export * from './line';
export * from './shareOut';
export * from './totals';
