import { worthMapping, type Place, type RankedPosition } from '@field-service/domain';
import type { ReactNode } from 'react';
import { Box, Icon, Text } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { StreetMap, type MapPin, type MapProps } from '@/platform/streetMap';
import { createStyles } from '@/theme';
import { dayOf, formatTime } from '@/utils/dates';
import { InitialsDisc } from './InitialsDisc';
import { PinPlot } from './PinPlot';

const Ground = StreetMap ?? PinPlot;
const CAPTION_HEIGHT = 20;

interface Props {
  positions: readonly RankedPosition[];
  /** The job that distances are measured from. */
  target: (Place & { number: string }) | null;
  covered: MapProps['covered'];
}

export function StaffMap({ positions, target, covered }: Props) {
  const styles = useStyles();
  const { formatDay, today } = useDates();
  const pin = (id: string, { lat, lng }: Place, disc: ReactNode, caption: string): MapPin => ({
    id,
    lat,
    lng,
    view: (
      <Box style={styles.pin}>
        {disc}
        <Text
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.caption}
        >
          {caption}
        </Text>
      </Box>
    ),
  });
  const pins = worthMapping(positions).map((position) =>
    pin(
      position.userId,
      position,
      <InitialsDisc name={position.displayName} faded={!position.isRecent} />,
      dayOf(position.at) === today ? formatTime(position.at) : formatDay(dayOf(position.at)),
    ),
  );
  if (target) {
    const disc = (
      <Box style={styles.target}>
        <Icon name="home" color="text" size={18} />
      </Box>
    );
    // First, so that it never hides the person who is nearest.
    pins.unshift(pin(`job ${target.number}`, target, disc, target.number));
  }
  return <Ground pins={pins} covered={covered} />;
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  // As much room above as the caption takes below, so that the disc is on the spot.
  pin: { alignItems: 'center', paddingTop: CAPTION_HEIGHT },
  caption: {
    height: CAPTION_HEIGHT,
    lineHeight: CAPTION_HEIGHT,
    maxWidth: 128,
    paddingHorizontal: space.sm,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  target: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.md,
    backgroundColor: colors.accent,
  },
}));
