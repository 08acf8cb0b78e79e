import { useState, type Ref } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { SignaturePad, type Pad } from '@/platform/SignaturePad';
import { createStyles, useTheme } from '@/theme';

const t = wordsOf('signature');

interface Props {
  ref: Ref<Pad>;
  hasTerms: boolean;
  error: string | null;
  onStroke: () => void;
}

export function SigningArea({ ref, hasTerms, error, onStroke }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  // The pad keeps its full height under the keyboard. Shrunk, it would cut off part of the ink.
  const [padHeight, setPadHeight] = useState(0);

  return (
    <View
      style={[styles.frame, error !== null && styles.refused]}
      onLayout={({ nativeEvent: { layout } }) =>
        setPadHeight((height) => Math.max(height, layout.height))
      }
    >
      <View style={[styles.pad, { height: padHeight }]}>
        <SignaturePad ref={ref} label={t('pad')} inkColour={colors.text} onStroke={onStroke} />
      </View>
      <View style={styles.prompt}>
        <Text role={error ? 'alert' : undefined} align="center" color={error ? 'danger' : 'muted'}>
          {error ?? t(hasTerms ? 'promptWithTerms' : 'prompt')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  refused: { borderColor: colors.danger },
  pad: { position: 'absolute', top: 0, left: 0, right: 0 },
  prompt: {
    margin: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    pointerEvents: 'none',
    userSelect: 'none',
  },
}));
