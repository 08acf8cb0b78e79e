import { Platform, ScrollView } from 'react-native';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Box } from './primitives';
import { Text } from './Text';
import { Wrap } from './Wrap';

const t = wordsOf('common');

export interface Question {
  title: string;
  message?: string;
  /** Listed beneath the message. */
  items?: readonly string[];
  /** Names the action; "OK" unless given. */
  confirmLabel?: string;
  /** "Cancel" unless given. Null leaves one button, for a plain notice. */
  cancelLabel?: string | null;
  destructive?: boolean;
  /** A third way on. Taking it answers no. */
  instead?: { label: string; onPress: () => void };
}

interface Props extends Question {
  onAnswer: (confirmed: boolean) => void;
}

export function Dialog(props: Props) {
  const { title, message, items, confirmLabel, cancelLabel, destructive, instead, onAnswer } =
    props;
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={() => onAnswer(false)}>
      <Box style={styles.centre}>
        <Box style={styles.dialog}>
          <ScrollView
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            style={styles.scroller}
            contentContainerStyle={styles.words}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="mutedStrong">{message}</Text> : null}
            {items?.map((item, index) => (
              <Box key={index} style={styles.item}>
                <Text variant="label" numberOfLines={3}>
                  {item}
                </Text>
              </Box>
            ))}
          </ScrollView>
          {instead && (
            <Button
              compact
              variant="outline"
              label={instead.label}
              onPress={() => {
                onAnswer(false);
                instead.onPress();
              }}
            />
          )}
          <Wrap style={styles.buttons}>
            {cancelLabel !== null && (
              <Button
                compact
                variant="text"
                label={cancelLabel ?? t('cancel')}
                onPress={() => onAnswer(false)}
              />
            )}
            <Button
              compact
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel ?? t('ok')}
              onPress={() => onAnswer(true)}
              style={styles.confirm}
            />
          </Wrap>
        </Box>
      </Box>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radius, shadow, size, space }) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.gutter,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    maxHeight: '85%',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
  scroller: { outlineStyle: 'solid', outlineWidth: 0 },
  words: { gap: space.sm },
  item: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.track,
  },
  buttons: { justifyContent: 'flex-end' },
  confirm: { paddingHorizontal: space.lg },
}));
