import type { HistoryEntry } from '@field-service/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Wrap } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';

const t = wordsOf('signature');

/** Opens a history entry's signature, under what it was given for. */
export function OpenSigned({ entry: { jobId, subjectId } }: { entry: HistoryEntry }) {
  const navigation = useNavigation();
  const styles = useStyles();
  if (subjectId === null) return null;
  return (
    <Wrap>
      <Button
        compact
        variant="text"
        label={t('open')}
        style={styles.flush}
        onPress={() =>
          navigation.navigate('PrintPreview', { jobId, document: 'signature', rowId: subjectId })
        }
      />
    </Wrap>
  );
}

const useStyles = createStyles(({ space }) => ({ flush: { marginLeft: -space.md } }));
