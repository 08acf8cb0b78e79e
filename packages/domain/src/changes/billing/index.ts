export { chargeLineTerms, toChargeLine, type ChargeLineTerms } from '../kinds/addChargeLine';
export * from './billRecords';
