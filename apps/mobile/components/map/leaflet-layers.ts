import type { Point } from '@arts-events/domain/geo';
import type { Feature, FeatureCollection, Geometry } from 'geojson';
import * as L from 'leaflet';
import type { Colors } from '../../theme/colors';
import { typography } from '../../theme/scales';

interface OutlineProperties {
  name: string;
  layer: 'jurisdiction' | 'district' | 'label';
}

export type Outlines = FeatureCollection<Geometry, OutlineProperties>;
type Outline = Feature<Geometry, OutlineProperties>;

const OUTLINE_CREDIT = 'U.S. Census Bureau, District of Columbia';
const NEIGHBORHOOD_NAMES_FROM_ZOOM = 12;
const LETTER_WIDTH_PX = 7;
const NAME_HEIGHT_PX = 40;

const inLayer = ({ features }: Outlines, layer: OutlineProperties['layer']) =>
  features.filter(({ properties }) => properties.layer === layer);

/** The land is filled, so that what is left of the map's background reads as not covered. */
export function outlineLayer(outlines: Outlines, colors: Colors): L.Layer {
  const draw = (layer: OutlineProperties['layer'], style: L.PathOptions) =>
    L.geoJSON(inLayer(outlines, layer), { style, interactive: false, pane: 'tilePane' });
  return L.layerGroup(
    [
      draw('jurisdiction', {
        color: colors.outline,
        weight: 1,
        opacity: 0.6,
        fillColor: colors.page,
        fillOpacity: 1,
      }),
      draw('district', { color: colors.outline, weight: 1, opacity: 0.25, fill: false }),
    ],
    { attribution: OUTLINE_CREDIT },
  );
}

function nameMarker(name: string, at: L.LatLng, widthPx: number, colors: Colors): L.Marker {
  const text = document.createElement('div');
  text.textContent = name;
  text.ariaHidden = 'true';
  text.style.cssText = `font-size: ${typography.tag.fontSize}px; color: ${colors.placeholder}; text-align: center; white-space: nowrap`;
  const icon = L.divIcon({
    html: text,
    className: '',
    iconSize: [widthPx, typography.tag.lineHeight],
  });
  return L.marker(at, { icon, interactive: false, keyboard: false, pane: 'overlayPane' });
}

type PlaceName = Point & { name: string };

function placeNameOf(outline: Outline): PlaceName {
  const { lat, lng } = L.geoJSON(outline).getBounds().getCenter();
  return { name: outline.properties.name, lat, lon: lng };
}

/** Neighborhoods from close up and counties from afar, leaving out names that would overlap. */
export function nameLayer(
  outlines: Outlines,
  suburbs: PlaceName[],
  map: L.Map,
  colors: Colors,
  zoom: number,
): L.Layer {
  const names = L.layerGroup();
  const taken: L.Bounds[] = [];
  const belowItsPin = ({ name, lat, lon }: PlaceName) => {
    const at = map.unproject(map.project([lat, lon], zoom).add([0, NAME_HEIGHT_PX]), zoom);
    return { name, lat: at.lat, lon: at.lng };
  };
  const places =
    zoom >= NEIGHBORHOOD_NAMES_FROM_ZOOM
      ? [...suburbs.map(belowItsPin), ...inLayer(outlines, 'label').map(placeNameOf)]
      : inLayer(outlines, 'jurisdiction').map(placeNameOf);
  for (const { name, lat, lon } of places) {
    const at = L.latLng(lat, lon);
    const widthPx = (name.length + 2) * LETTER_WIDTH_PX;
    const [middle, half] = [map.project(at, zoom), L.point(widthPx / 2, NAME_HEIGHT_PX / 2)];
    const box = L.bounds(middle.subtract(half), middle.add(half));
    if (taken.some((other) => other.overlaps(box))) continue;
    taken.push(box);
    names.addLayer(nameMarker(name, at, widthPx, colors));
  }
  return names;
}

export function positionLayer(
  { lat, lon }: Point,
  radiusMeters: number | null,
  colors: Colors,
): L.Layer {
  const dot = { radius: 8, weight: 3, color: colors.card, fillColor: colors.link, fillOpacity: 1 };
  const ring = { weight: 1.5, color: colors.decoration, fillOpacity: 0.08 };
  const layers = [L.circleMarker([lat, lon], { ...dot, interactive: false })];
  if (radiusMeters !== null) {
    layers.unshift(L.circle([lat, lon], { ...ring, radius: radiusMeters, interactive: false }));
  }
  return L.layerGroup(layers);
}

export function tileLayer(url: string, credit: string | null | undefined): L.Layer {
  // Leaflet takes a credit as HTML.
  const line = document.createElement('span');
  line.textContent = credit ?? `Map from ${url.replace('{s}.', '').split('/')[2]}`;
  return L.tileLayer(url, { attribution: line.innerHTML });
}
