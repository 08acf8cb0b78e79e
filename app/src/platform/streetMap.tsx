import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

export interface MapPin {
  id: string;
  lat: number;
  lng: number;
  view: ReactNode;
}

export interface MapProps {
  pins: readonly MapPin[];
  /** How much of the map's top and bottom other views cover. */
  covered: { top: number; bottom: number };
}

const PIN_ROOM = 56;
// About 1 km, so that a lone pin is shown with its streets.
const LEAST_SPAN_DEGREES = 0.01;

function NativeMap({ pins, covered }: MapProps) {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const framed = useRef('');

  // Framed again only when who is shown changes, so that a refresh does not undo the user's panning.
  useEffect(() => {
    const shown = pins
      .map(({ id }) => id)
      .sort()
      .join();
    if (!ready || pins.length === 0 || framed.current === shown) return;
    framed.current = shown;
    const corners = pins.flatMap(({ lat, lng }) =>
      [-0.5, 0.5].map((side) => ({ latitude: lat + side * LEAST_SPAN_DEGREES, longitude: lng })),
    );
    const edgePadding = { top: PIN_ROOM, right: PIN_ROOM, bottom: PIN_ROOM, left: PIN_ROOM };
    map.current?.fitToCoordinates(corners, { edgePadding });
  }, [pins, ready]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      // Android crashes when padding is set before the map exists.
      mapPadding={ready ? { ...covered, left: 0, right: 0 } : undefined}
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
    >
      {pins.map(({ id, lat, lng, view }) => (
        <Marker key={id} coordinate={{ latitude: lat, longitude: lng }} anchor={{ x: 0.5, y: 0.5 }}>
          {view}
        </Marker>
      ))}
    </MapView>
  );
}

/** Null where there is no map to draw on. Android's crashes when the app was built with no key. */
export const StreetMap: ComponentType<MapProps> | null =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapKey ? NativeMap : null;
