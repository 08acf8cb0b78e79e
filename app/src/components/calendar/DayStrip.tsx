import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useBusyDays } from '@/hooks/useJobs';
import { createStyles, useTheme } from '@/theme';
import { addDays, daysFrom } from '@/utils/dates';
import type { DayChoice } from './ChosenDay';
import { DayTile } from './DayTile';
import { useFilteredPerson } from './PersonFilter';

const TILE_WIDTH = 60;
const DAYS_BEFORE = 7;
const DAYS_AFTER = 14;

const daysAround = (day: string) =>
  daysFrom(addDays(day, -DAYS_BEFORE), DAYS_BEFORE + 1 + DAYS_AFTER);

export function DayStrip({ day, onPick }: DayChoice) {
  const { space } = useTheme();
  const styles = useStyles();
  const width = TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale * 0.75);
  const scroller = useRef<ScrollView>(null);
  const [viewWidth, setViewWidth] = useState(0);

  // The tiles stay as they are under the thumb, until the chosen day is no longer among them.
  const [days, setDays] = useState(() => daysAround(day));
  if (!days.includes(day)) setDays(daysAround(day));
  const busyDays = useBusyDays(days, useFilteredPerson());

  const centre = space.gutter + days.indexOf(day) * (width + space.sm) + width / 2;
  const placed = useRef(false);
  useEffect(() => {
    if (viewWidth === 0) return;
    scroller.current?.scrollTo({ x: centre - viewWidth / 2, animated: placed.current });
    placed.current = true;
  }, [centre, viewWidth]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {days.map((each) => (
        <DayTile
          key={each}
          day={each}
          selected={each === day}
          busy={busyDays.includes(each)}
          width={width}
          onPick={onPick}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ space }) => ({
  strip: { marginHorizontal: -space.gutter },
  tiles: { gap: space.sm, paddingHorizontal: space.gutter },
}));
