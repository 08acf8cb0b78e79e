import { View } from 'react-native';
import { createStyles } from '@/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.line },
  done: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
}));
