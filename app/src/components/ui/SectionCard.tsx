import type { ReactNode } from 'react';
import { createStyles, type Tone } from '@/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Box } from './primitives';
import { Text } from './Text';

interface Props {
  title: string;
  icon: IconName;
  tone?: Tone;
  trailing?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function SectionCard({ title, icon, tone, trailing, children, testID }: Props) {
  const styles = useStyles();
  return (
    <Card testID={testID}>
      <Box style={styles.head}>
        <IconDisc icon={icon} tone={tone} size={30} tile />
        <Text role="heading" aria-level={2} weight="bold" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Box>
      <Divider />
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ space }) => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
  title: { flex: 1 },
}));
