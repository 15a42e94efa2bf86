import type { Point } from '@arts-events/domain/geo';
import { divIcon, type LeafletKeyboardEvent, type Map as LeafletMap, marker } from 'leaflet';
import { type PropsWithChildren, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { PIN_SIZE } from './PinFaces';

interface Props extends PropsWithChildren {
  map: LeafletMap;
  point: Point;
  label: string;
  isRaised?: boolean;
  onPress: () => void;
}

/** Draws through React, so that the pins look as they do on a phone and no name becomes HTML. */
export function LeafletMarker({
  map,
  point: { lat, lon },
  label,
  isRaised,
  onPress,
  children,
}: Props) {
  const [face] = useState(() => document.createElement('div'));
  const press = useEffectEvent(onPress);

  useEffect(() => {
    const icon = divIcon({ html: face, className: '', iconSize: [PIN_SIZE, PIN_SIZE] });
    const layer = marker([lat, lon], { icon, title: label, zIndexOffset: isRaised ? 1000 : 0 })
      .on('click', () => press())
      .on('keypress', ({ originalEvent }: LeafletKeyboardEvent) => {
        if (['Enter', ' '].includes(originalEvent.key)) press();
      });
    // The element exists only once the map has a view, which may be after this effect.
    layer.on('add', () => layer.getElement()?.setAttribute('aria-label', label)).addTo(map);
    return () => void layer.remove();
  }, [map, face, lat, lon, label, isRaised]);

  return createPortal(children, face);
}
