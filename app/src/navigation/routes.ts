import type { NavigatorScreenParams } from '@react-navigation/native';

// Routes carry ids, never records, so that an address alone can reopen a screen.

export type CalendarParams = { Day: undefined; Week: undefined };

export type MenuParams = {
  /** `day` is YYYY-MM-DD; without it the Calendar follows today. */
  Calendar: { day?: string } | undefined;
  JobSearch: { q?: string } | undefined;
  /** `jobId` is the job that distances are measured from. */
  FindEngineers: { jobId?: string } | undefined;
  Attention: undefined;
  Phones: undefined;
  SyncQueue: undefined;
  Settings: undefined;
};

export type JobTabParams = Record<
  'Details' | 'History' | 'Parts' | 'Charges' | 'Photos',
  undefined
>;

export type RootParams = {
  Menu: NavigatorScreenParams<MenuParams> | undefined;
  /** `handedOver` is set by a screen that a customer held, as it is left. */
  ServiceJob: { jobId: string; handedOver?: true };
  Delivery: { jobId: string; handedOver?: true };
  /** With no `step`, it is for the job's goods or work. `complete` is that, and then Completed. */
  Signature: { jobId: string; step?: 'estimate' | 'complete' };
  PrintPreview: {
    jobId: string;
    document: 'receipt' | 'history' | 'estimate' | 'signature';
    rowId?: string;
  };
  CustomerBill: { jobId: string };
  SerialEntry: { jobId: string };
  TakePayment: { jobId: string };
  PartsPicker: { jobId: string };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's hook for types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's
    interface RootParamList extends RootParams {}
  }
}
