import { useContext } from 'react';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, Text, Wrap } from '@/components/ui';
import { ResumedDraft } from '@/context/ResumedDraft';
import { wordsOf } from '@/i18n';
import type { SaveFailure } from '@/utils/describeFailure';

const t = wordsOf(['job', 'money']);

interface Props {
  failure: SaveFailure | null;
  /** False while the device will not store the draft. */
  isKept: boolean;
}

/** Above a form's button, where the keyboard never hides it: what has become of the form. */
export function DraftState({ failure, isKept }: Props) {
  const resumed = useContext(ResumedDraft);
  return (
    <>
      {resumed && (
        <Wrap spread>
          <Text role="status" variant="label" tone="warning">
            {t('money:drafts.resumed')}
          </Text>
          <Button
            compact
            variant="text"
            label={t('money:drafts.startAfresh')}
            onPress={resumed.startAfresh}
          />
        </Wrap>
      )}
      <NotSaved failure={failure} />
      {!isKept && !failure && (
        <Text role="alert" variant="caption" color="danger">
          {t('drafts.notKept')}
        </Text>
      )}
    </>
  );
}
