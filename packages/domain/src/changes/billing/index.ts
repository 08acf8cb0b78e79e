export * from '../../history/customerEntries';
export { conflictSentence } from '../../history/sentence';
export type * from '../../records/billFacts';
export * from '../../records/versions';
export { mayRemovePart } from '../kinds/removePart';
export {
  DEFAULT_DISCOUNT_LIMIT_PERCENT,
  discountGiven,
  discountLimit,
} from '../rules/discountsFollow';
export type * from './billProblem';
export * from './billRecords';
export type { FittingTerms } from './fitting';
export * from './lineTerms';
