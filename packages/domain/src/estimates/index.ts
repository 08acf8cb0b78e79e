export * from './agreedTotal';
export { asCharge, billIfAccepted, openEstimate, stateOfLine } from './estimate';
export type * from './estimateFacts';
