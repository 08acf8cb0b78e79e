import { useRef, useState } from 'react';
import { Image, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { IconButton } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { OWN_GESTURES } from '@/platform/ownGestures';
import { createStyles } from '@/theme';
import { adjusted, gripOf, MOST_ZOOM, WHOLE, type Grip } from './zoom';

const t = wordsOf('photos');

/** A picture that can be pinched and dragged. Its buttons do the same for one hand, or a mouse. */
export function ZoomedImage({ uri, label }: { uri: string; label: string }) {
  const styles = useStyles();
  const [zoom, setZoom] = useState(WHOLE);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const lastGrip = useRef<Grip>(null);

  function follow({ nativeEvent }: GestureResponderEvent) {
    const [from, to] = [lastGrip.current, gripOf(nativeEvent.touches)];
    lastGrip.current = to;
    if (!from || from.fingers !== to?.fingers) return;
    const factor = from.spread > 0 ? to.spread / from.spread : 1;
    setZoom((now) => adjusted(now, frame, factor, { x: to.x - from.x, y: to.y - from.y }));
  }

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <View
        style={[StyleSheet.absoluteFill, OWN_GESTURES]}
        onStartShouldSetResponder={() => true}
        onResponderStart={({ nativeEvent }) => (lastGrip.current = gripOf(nativeEvent.touches))}
        onResponderMove={follow}
      >
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          resizeMode="contain"
          resizeMethod="scale"
          style={[StyleSheet.absoluteFill, { transform }]}
        />
      </View>
      <View style={styles.buttons}>
        <IconButton
          filled
          repeats
          icon="remove"
          label={t('zoomOut')}
          disabled={zoom.scale === 1}
          onPress={() => setZoom(adjusted(zoom, frame, 1 / 2))}
        />
        <IconButton
          filled
          repeats
          icon="add"
          label={t('zoomIn')}
          disabled={zoom.scale === MOST_ZOOM}
          onPress={() => setZoom(adjusted(zoom, frame, 2))}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.panel },
  buttons: { position: 'absolute', right: space.sm, bottom: space.xs, flexDirection: 'row' },
}));
