export type { Statement, StatementLine } from '../records/statement';
export * from './changesSince';
export * from './standing';
export * from './statementOf';
