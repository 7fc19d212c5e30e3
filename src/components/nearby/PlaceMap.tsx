import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { useDisplay } from '../../contexts/DisplayContext';
import { RADIUS } from '../../theme/metrics';
import { getMapBounds } from './mapBounds';
import { PlacePlot, type PlaceMapProps } from './PlacePlot';

const REGION_MARGIN_FACTOR = 1.5;

export function PlaceMap({ places, position }: PlaceMapProps): ReactNode {
  const { palette, strings } = useDisplay();

  // On Android, mounting MapView without a Google Maps key crashes the app.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey) {
    return <PlacePlot places={places} position={position} />;
  }

  // The region is computed from the places alone, so `position` never reaches the map provider.
  const { center, latSpan, lonSpan } = getMapBounds(places);
  return (
    <View style={styles.frame}>
      <MapView
        testID="place-map"
        aria-label={strings.nearby.mapLabel}
        userInterfaceStyle={palette.isDark ? 'dark' : 'light'}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
        initialRegion={{
          latitude: center.lat,
          longitude: center.lon,
          latitudeDelta: latSpan * REGION_MARGIN_FACTOR,
          longitudeDelta: lonSpan * REGION_MARGIN_FACTOR,
        }}
      >
        {places.map((place, index) => (
          <Marker
            key={place.id}
            coordinate={{ latitude: place.lat, longitude: place.lon }}
            title={`${index + 1}. ${place.name ?? strings.nearby.kind[place.kind]}`}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220, borderRadius: RADIUS.lg, overflow: 'hidden' },
});
