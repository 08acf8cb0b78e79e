import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { CustomerBill } from '@/components/charges/CustomerBill';
import { JobGate } from '@/components/job/JobGate';
import type { RootParams } from '@/navigation/routes';

export function CustomerBillScreen({ route }: NativeStackScreenProps<RootParams, 'CustomerBill'>) {
  return (
    <JobGate jobId={route.params.jobId}>{(detail) => <CustomerBill detail={detail} />}</JobGate>
  );
}
