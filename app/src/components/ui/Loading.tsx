import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { wordsOf } from '@/i18n';
import { createStyles, useTheme } from '@/theme';
import { Box } from './primitives';

const t = wordsOf('common');

export function Loading() {
  const { colors, motionMs } = useTheme();
  const styles = useStyles();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), motionMs.patience);
    return () => clearTimeout(timer);
  }, [motionMs]);
  return (
    <Box style={styles.area}>
      {isSlow && (
        <ActivityIndicator aria-label={t('loading')} size="large" color={colors.primary} />
      )}
    </Box>
  );
}

const useStyles = createStyles(({ space }) => ({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
}));
