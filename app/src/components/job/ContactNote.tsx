import { splitAtPhoneNumbers } from '@field-service/domain';
import { Linking } from 'react-native';
import { Box, IconButton, Text, useToast } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';

const t = wordsOf('notes');

/** A customer's contact note. Any phone number in it can be tapped, and the first has a button. */
export function ContactNote({ note }: { note: string }) {
  const toast = useToast();
  const styles = useStyles();
  const pieces = splitAtPhoneNumbers(note);
  const first = pieces.find(({ dial }) => dial !== null);
  const call = (dial: string | null) =>
    void Linking.openURL(`tel:${dial}`).catch(() =>
      toast({ tone: 'error', message: t('cannotCall') }),
    );
  return (
    <Box style={styles.row}>
      <Text selectable style={styles.note}>
        {pieces.map(({ text, dial }, index) =>
          dial === null ? (
            text
          ) : (
            <Text
              key={index}
              role="link"
              variant="label"
              color="primary"
              style={styles.number}
              onPress={() => call(dial)}
            >
              {text}
            </Text>
          ),
        )}
      </Text>
      {first && (
        <IconButton
          filled
          icon="call"
          color="primary"
          label={t('call', { number: first.text })}
          onPress={() => call(first.dial)}
        />
      )}
    </Box>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  note: { flex: 1 },
  number: { textDecorationLine: 'underline' },
}));
