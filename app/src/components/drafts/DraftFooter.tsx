import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, Text } from '@/components/ui';
import type { SaveFailure } from '@/utils/describeFailure';

interface Props {
  failure: SaveFailure | null;
  /** False while the device will not store the draft. */
  isKept: boolean;
  label: string;
  onSave: () => Promise<void>;
  children?: ReactNode;
}

export function DraftFooter({ failure, isKept, label, onSave, children }: Props) {
  const { t } = useTranslation('job');
  return (
    <>
      <NotSaved failure={failure} />
      {!isKept && !failure && (
        <Text role="alert" variant="caption" color="danger">
          {t('drafts.notKept')}
        </Text>
      )}
      {children}
      <Button pill label={label} onPress={onSave} />
    </>
  );
}
