import { createStyles } from '@/theme';
import { Text } from './Text';

/** Beneath a list that stops before its items do. */
export function ListEnd({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Text color="muted" align="center" style={styles.text}>
      {text}
    </Text>
  );
}

const useStyles = createStyles(({ space }) => ({ text: { paddingTop: space.gutter } }));
