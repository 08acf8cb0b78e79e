export { grossOf, type Statement, type StatementLine } from '../records/statement';
export * from './standing';
