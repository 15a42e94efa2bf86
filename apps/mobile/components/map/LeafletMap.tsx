import 'leaflet/dist/leaflet.css';
import { circleAround } from '@arts-events/domain/geo';
import { createSelector } from '@reduxjs/toolkit';
import * as L from 'leaflet';
import { useEffect, useMemo, useRef, useState } from 'react';
import Supercluster from 'supercluster';
import { selectVenues } from '../../store/catalog';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { useTheme } from '../../theme/theme';
import { nameLayer, outlineLayer, type Outlines, positionLayer, tileLayer } from './leaflet-layers';
import { LeafletMarker } from './LeafletMarker';
import { clusterLabel, MAP_LABEL, type MapPin, pinLabel, type VenueMapProps } from './map-props';
import { ClusterFace, PinFace } from './PinFaces';

const MIN_ZOOM = 9;
const MAX_ZOOM = 18;
/** Clusters are made for whole zooms. This keeps pins apart at the half zoom below, too. */
const CLUSTER_RADIUS_PX = 54;
const TILE_PX = 256;
const WORLD: [number, number, number, number] = [-180, -90, 180, 90];

/** The outlines name neighborhoods only in DC. Others are named where their venues are. */
const selectSuburbNames = createSelector(
  [(state: RootState) => state.catalog.neighborhoods, selectVenues],
  (neighborhoods, venues) =>
    neighborhoods.flatMap(({ id, name, region }) => {
      const inside = venues.filter(({ neighborhoodId }) => neighborhoodId === id);
      return region === 'DC' || inside.length === 0 ? [] : { name, ...circleAround(inside).center };
    }),
);

interface LeafletMapProps extends VenueMapProps {
  outlines: Outlines | undefined;
}

export function LeafletMap(props: LeafletMapProps) {
  const { colors } = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);

  useEffect(() => {
    if (!container.current) return;
    const options = { minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM, zoomSnap: 0.5, zoomControl: false };
    const created = L.map(container.current, options);
    created.attributionControl.setPrefix(false);
    // A banner or a hidden tab changes the map's size without resizing the window.
    const observer = new ResizeObserver(([entry]) => {
      if (entry?.contentRect.height) created.invalidateSize();
    });
    observer.observe(container.current);
    setMap(created);
    return () => {
      observer.disconnect();
      created.remove();
    };
  }, []);

  const style = {
    position: 'absolute',
    inset: 0,
    zIndex: 0,
    background: colors.divider,
  } as const;
  return (
    <div ref={container} role="region" aria-label={MAP_LABEL} style={style}>
      <style>{`.leaflet-container .leaflet-control-attribution { background: ${colors.card}; color: ${colors.muted} }`}</style>
      {map && <MapContent map={map} {...props} />}
    </div>
  );
}

function useLayer(map: L.Map, layer: L.Layer | null | undefined): void {
  useEffect(() => {
    layer?.addTo(map);
    return () => void layer?.remove();
  }, [map, layer]);
}

function MapContent({
  map,
  outlines,
  camera,
  position,
  radiusMeters,
  ...props
}: LeafletMapProps & { map: L.Map }) {
  const { colors } = useTheme();
  const tileUrl = useAppSelector((state) => state.catalog.config?.tileUrl);
  const tileCredit = useAppSelector((state) => state.catalog.config?.tileCredit);
  const suburbs = useAppSelector(selectSuburbNames);
  const [zoom, setZoom] = useState(MIN_ZOOM);

  useEffect(() => {
    const follow = () => setZoom(map.getZoom());
    map.on('zoomend', follow);
    return () => void map.off('zoomend', follow);
  }, [map]);

  useEffect(() => {
    const { center, radiusMeters: reach } = camera;
    // Leaflet drops a move that is asked for while it is animating another.
    map
      .invalidateSize()
      .fitBounds(L.latLng(center.lat, center.lon).toBounds(2 * reach), { animate: false });
  }, [map, camera]);

  const drawn = tileUrl ? undefined : outlines;
  useLayer(
    map,
    useMemo(() => (tileUrl ? tileLayer(tileUrl, tileCredit) : null), [tileUrl, tileCredit]),
  );
  useLayer(
    map,
    useMemo(() => drawn && outlineLayer(drawn, colors), [drawn, colors]),
  );
  useLayer(
    map,
    useMemo(
      () => drawn && nameLayer(drawn, suburbs, map, colors, zoom),
      [drawn, suburbs, map, colors, zoom],
    ),
  );
  useLayer(
    map,
    useMemo(
      () => position && positionLayer(position, radiusMeters, colors),
      [position, radiusMeters, colors],
    ),
  );

  return <Pins map={map} zoom={zoom} {...props} />;
}

const clusterPins = (pins: MapPin[]) =>
  new Supercluster<MapPin>({ radius: CLUSTER_RADIUS_PX, extent: TILE_PX, maxZoom: MAX_ZOOM }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.venue.lon, pin.venue.lat] },
    })),
  );

type PinsProps = Pick<VenueMapProps, 'pins' | 'focusedVenueId' | 'onSelect'> & {
  map: L.Map;
  zoom: number;
};

function Pins({ map, zoom, pins, focusedVenueId, onSelect }: PinsProps) {
  const focused = pins.find(({ venue }) => venue.id === focusedVenueId);
  const clusters = useMemo(
    () => clusterPins(pins.filter((pin) => pin !== focused)),
    [pins, focused],
  );

  const markerFor = (pin: MapPin) => (
    <LeafletMarker
      key={pin.venue.id}
      map={map}
      point={pin.venue}
      label={pinLabel(pin)}
      isRaised={pin === focused}
      onPress={() => onSelect([pin.venue.id])}
    >
      <PinFace pin={pin} isFocused={pin === focused} />
    </LeafletMarker>
  );

  const markers = clusters.getClusters(WORLD, Math.ceil(zoom)).map(({ geometry, properties }) => {
    if (!('cluster' in properties)) return markerFor(properties);
    const [lon = 0, lat = 0] = geometry.coordinates;
    const venueIds = clusters
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.venue.id);
    return (
      <LeafletMarker
        key={venueIds.join()}
        map={map}
        point={{ lat, lon }}
        label={clusterLabel(venueIds.length)}
        onPress={() => onSelect(venueIds)}
      >
        <ClusterFace venueCount={venueIds.length} />
      </LeafletMarker>
    );
  });
  return focused ? [...markers, markerFor(focused)] : markers;
}
