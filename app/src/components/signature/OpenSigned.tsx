import type { HistoryEntry } from '@field-service/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Wrap } from '@/components/ui';

/** Opens a history entry's signature, under what it was given for. */
export function OpenSigned({ entry: { jobId, subjectId } }: { entry: HistoryEntry }) {
  const { t } = useTranslation('signature');
  const navigation = useNavigation();
  if (subjectId === null) return null;
  return (
    <Wrap>
      <Button
        compact
        variant="text"
        label={t('open')}
        onPress={() =>
          navigation.navigate('PrintPreview', { jobId, document: 'signature', rowId: subjectId })
        }
      />
    </Wrap>
  );
}
