export * from './discountLines';
export * from './discountShares';
export * from './doubts';
export * from './labour';
export * from './markup';
export * from './partCharges';
export * from './visits';
