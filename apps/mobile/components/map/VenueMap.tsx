import { degreesAcross, type Point } from '@arts-events/domain/geo';
import Constants from 'expo-constants';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import ClusteredMap from 'react-native-map-clustering';
import MapView, { Circle, type MapMarkerProps, Marker, type Region } from 'react-native-maps';
import type Supercluster from 'supercluster';
import { useTheme } from '../../theme/theme';
import { EmptyState } from '../EmptyState';
import { clusterLabel, MAP_LABEL, pinLabel, type VenueMapProps } from './map-props';
import { ClusterFace, PIN_SIZE, PinFace } from './PinFaces';

/** The clustering library copies each marker's props into its points. */
type Clusters = Supercluster<{ identifier: string }>;
type Cluster = Supercluster.ClusterFeature<object>;

const CENTERED = { x: 0.5, y: 0.5 };
const DRAWING_MS = 600;

const coordinateOf = ({ lat, lon }: Point) => ({ latitude: lat, longitude: lon });

function regionOf({ center, radiusMeters }: VenueMapProps['camera']): Region {
  const { lat, lon } = degreesAcross(2 * radiusMeters, center);
  return { ...coordinateOf(center), latitudeDelta: lat, longitudeDelta: lon };
}

/**
 * Android copies a marker's view on every frame while it tracks changes, and shows an empty pin if
 * it never does. So it tracks briefly, and a changed pin needs a new key. `cluster` is read by the
 * clustering library.
 */
function StillMarker(props: MapMarkerProps & { cluster?: false }) {
  const [isDrawing, setIsDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawing(false), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker accessibilityRole="button" anchor={CENTERED} tracksViewChanges={isDrawing} {...props} />
  );
}

/** Google's map crashes the app when the build has no key for it. */
export function VenueMap(props: VenueMapProps) {
  const canDraw =
    Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;
  if (canDraw) return <SystemMap {...props} />;
  return (
    <EmptyState
      icon="map-outline"
      title="This build has no map"
      hint="The button below lists the day’s venues instead."
    />
  );
}

function SystemMap({
  pins,
  camera,
  position,
  radiusMeters,
  focusedVenueId,
  onSelect,
}: VenueMapProps) {
  const { colors, scheme } = useTheme();
  const map = useRef<MapView>(null);
  const clusters = useRef<Clusters>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) map.current?.animateToRegion(regionOf(camera));
  }, [camera, isReady]);

  const markers = useMemo(
    () =>
      pins.map((pin) => {
        const isFocused = pin.venue.id === focusedVenueId;
        return (
          <StillMarker
            key={[pin.venue.id, pin.category, pin.eventCount, isFocused, scheme].join()}
            identifier={pin.venue.id}
            coordinate={coordinateOf(pin.venue)}
            // With `true`, supercluster would take the pin for an empty cluster and skip it.
            cluster={isFocused ? false : undefined}
            zIndex={isFocused ? 1 : 0}
            accessibilityLabel={pinLabel(pin)}
            onPress={() => onSelect([pin.venue.id])}
          >
            <PinFace pin={pin} isFocused={isFocused} />
          </StillMarker>
        );
      }),
    [pins, focusedVenueId, scheme, onSelect],
  );

  function renderCluster({
    geometry,
    properties: { cluster_id: id, point_count: count },
  }: Cluster) {
    const [longitude = 0, latitude = 0] = geometry.coordinates;
    const leaves = () => clusters.current?.getLeaves(id, Infinity) ?? [];
    return (
      <StillMarker
        key={[id, count, scheme].join()}
        coordinate={{ latitude, longitude }}
        accessibilityLabel={clusterLabel(count)}
        onPress={() => onSelect(leaves().map(({ properties }) => properties.identifier))}
      >
        <ClusterFace venueCount={count} />
      </StillMarker>
    );
  }

  return (
    <ClusteredMap
      // Android reads the map's colors only when it creates the map.
      key={scheme}
      accessibilityLabel={MAP_LABEL}
      style={styles.map}
      // The library's types call this a ref, but it hands over the map itself.
      mapRef={(view) => {
        map.current = view instanceof MapView ? view : null;
      }}
      superClusterRef={clusters}
      initialRegion={regionOf(camera)}
      onMapReady={() => setIsReady(true)}
      radius={PIN_SIZE}
      renderCluster={renderCluster}
      // Its layout animation would also catch the sheet that opens over the map.
      animationEnabled={false}
      spiralEnabled={false}
      userInterfaceStyle={scheme}
      showsUserLocation={position !== null}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
    >
      {markers}
      {position && radiusMeters !== null && (
        <Circle
          center={coordinateOf(position)}
          radius={radiusMeters}
          strokeColor={colors.decoration}
          fillColor={`${colors.decoration}14`}
        />
      )}
    </ClusteredMap>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
