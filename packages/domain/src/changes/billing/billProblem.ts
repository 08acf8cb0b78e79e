export type BillProblem =
  | { kind: 'overCredit'; credit: number }
  | { kind: 'percentageTaken' }
  | { kind: 'alreadyFitted' }
  | { kind: 'visitInFuture' };
