import type { ComponentProps } from 'react';
import { Box, Stepper, Text } from '@/components/ui';
import { createStyles } from '@/theme';

interface Props extends Omit<ComponentProps<typeof Stepper>, 'children'> {
  hint: string;
}

export function StepperSetting({ hint, ...stepper }: Props) {
  const styles = useStyles();
  return (
    <Box style={styles.setting}>
      <Box>
        <Text variant="label">{stepper.label}</Text>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </Box>
      <Stepper {...stepper} />
    </Box>
  );
}

const useStyles = createStyles(({ space }) => ({ setting: { gap: space.sm } }));
