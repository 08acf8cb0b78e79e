import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon, Text } from '@/components/ui';
import { wordsOf } from '@/i18n';
import type { MapProps } from '@/platform/streetMap';
import { createStyles, useTheme } from '@/theme';
import { formatDistance } from './formatDistance';
import { pinSpots } from './pinSpots';
import { plotLayout } from './plotLayout';

const t = wordsOf('engineers');

const PIN_BOX = 128;
const EDGE = 56;
const DOT_RADIUS = 4;

/** Pins on a grid whose squares are as long as its scale bar, for where there is no street map. */
export function PinPlot({ pins, covered }: MapProps) {
  const { colors, space } = useTheme();
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const area = {
    left: EDGE,
    top: covered.top + EDGE / 2,
    width: width - 2 * EDGE,
    height: height - covered.top - covered.bottom - 2 * EDGE,
  };
  const { pointOf, scale } = plotLayout(pins, area);
  const points = pins.map((pin) => ({ ...pin, ...pointOf(pin) }));
  const spots = pinSpots(points, area);
  const placed = points.map((point, index) => ({ point, spot: spots[index] }));
  // A pin that had to make way is tied to a dot on its true place.
  const moved = placed.filter(({ point, spot }) => spot !== point);
  const ties = moved.map(({ point, spot = point }) => `M${point.x} ${point.y}L${spot.x} ${spot.y}`);
  const steps = (length: number) =>
    Array.from(
      { length: Math.ceil(length / scale.dp) },
      (_, index) => space.gutter + index * scale.dp,
    );
  const grid = [
    ...steps(width).map((x) => `M${x} 0V${height}`),
    ...steps(height).map((y) => `M0 ${y}H${width}`),
  ];

  return (
    <View
      role="img"
      aria-label={t('map')}
      style={styles.ground}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={grid.join('')} stroke={colors.line} strokeWidth={0.5} />
        <Path d={ties.join('')} stroke={colors.mutedStrong} />
        {moved.map(({ point: { id, x, y } }) => (
          <Circle key={id} cx={x} cy={y} r={DOT_RADIUS} fill={colors.primary} />
        ))}
      </Svg>
      {width > 0 &&
        placed.map(
          ({ point: { id, view }, spot }) =>
            spot && (
              <View
                key={id}
                testID="pin"
                style={[styles.pin, { left: spot.x - PIN_BOX / 2, top: spot.y - PIN_BOX / 2 }]}
              >
                {view}
              </View>
            ),
        )}
      {pins.length > 0 && (
        <View style={[styles.legend, { bottom: covered.bottom + space.sm }]}>
          <View>
            <Text variant="caption" color="mutedStrong">
              {formatDistance(scale.metres)}
            </Text>
            <View style={[styles.bar, { width: scale.dp }]} />
          </View>
          <View style={styles.north}>
            <Icon name="arrow-up" size={14} color="mutedStrong" />
            <Text variant="caption" color="mutedStrong">
              {t('north')}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: colors.primaryTint },
  pin: {
    position: 'absolute',
    width: PIN_BOX,
    height: PIN_BOX,
    alignItems: 'center',
    justifyContent: 'center',
  },
  legend: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.mutedStrong },
  north: { flexDirection: 'row', alignItems: 'center' },
}));
