import type { RankedPosition } from '@field-service/domain';
import { Box, Text } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { formatDistance } from './formatDistance';
import { InitialsDisc } from './InitialsDisc';

const t = wordsOf(['engineers', 'common']);

interface Props {
  positions: readonly RankedPosition[];
  withDistances: boolean;
}

export function StaffList({ positions, withDistances }: Props) {
  const { formatMoment } = useDates();
  const { colleagues } = useAccount();
  const styles = useStyles();
  const roleOf = (userId: string) => {
    const role = colleagues[userId]?.role;
    return role && t(`common:role.${role}`);
  };
  return positions.map(({ userId, displayName, at, metres, isRecent }) => (
    <Box key={userId} testID="staff-row" style={styles.row}>
      <InitialsDisc name={displayName} faded={!isRecent} />
      <Box style={styles.words}>
        <Text variant="label">{displayName}</Text>
        <Text variant="caption" color="muted">
          {[roleOf(userId), t('lastSeen', { moment: formatMoment(at) })]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Box>
      {withDistances && (
        <Text weight="bold" color={isRecent ? 'text' : 'muted'}>
          {formatDistance(metres)}
        </Text>
      )}
    </Box>
  ));
}

const useStyles = createStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
}));
