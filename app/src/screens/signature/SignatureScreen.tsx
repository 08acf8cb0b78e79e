import type { JobDetail } from '@field-service/sync';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { JobGate } from '@/components/job/JobGate';
import { SigningForm } from '@/components/signature/SigningForm';
import { Loading, Screen } from '@/components/ui';
import { useStatement } from '@/hooks/useStatement';
import type { RootParams } from '@/navigation/routes';

type Step = RootParams['Signature']['step'];

/** The one pad: for a delivery, a sign-off or an estimate. */
export function SignatureScreen({
  route: { params },
}: NativeStackScreenProps<RootParams, 'Signature'>) {
  return (
    <JobGate jobId={params.jobId}>
      {(detail) => <Signing detail={detail} step={params.step} />}
    </JobGate>
  );
}

function Signing({ detail, step }: { detail: JobDetail; step: Step }) {
  const statement = useStatement(detail, step === 'estimate' ? 'estimate' : 'bill');
  if (statement)
    return <SigningForm detail={detail} present={statement} completes={step === 'complete'} />;
  return (
    <Screen layout="fill">
      <Loading />
    </Screen>
  );
}
