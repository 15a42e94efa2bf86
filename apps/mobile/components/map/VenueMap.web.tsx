import { useCallback, useEffect, useState } from 'react';
import type { Failure } from '../../api/client';
import { remoteApi } from '../../store/remote';
import { Loadable } from '../Loadable';
import type { Outlines } from './leaflet-layers';
import type { VenueMapProps } from './map-props';

const NOT_LOADED: Failure = {
  kind: 'offline',
  message: 'The button below still lists the day’s venues.',
};

const { useOutlinesQuery } = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    outlines: build.query<Outlines, undefined>({ query: () => ({ path: '/outlines' }) }),
  }),
});

// Leaflet is kept out of the first download, since the feed does not need it.
const loadLeaflet = () => import('./LeafletMap');

export function VenueMap(props: VenueMapProps) {
  const { data: outlines } = useOutlinesQuery(undefined);
  const [leaflet, setLeaflet] = useState<Awaited<ReturnType<typeof loadLeaflet>>>();
  const [failure, setFailure] = useState<Failure>();
  const load = useCallback(
    () => void loadLeaflet().then(setLeaflet, () => setFailure(NOT_LOADED)),
    [],
  );

  useEffect(load, [load]);

  return (
    <Loadable isInset data={leaflet} error={failure} onRetry={load}>
      {({ LeafletMap }) => <LeafletMap outlines={outlines} {...props} />}
    </Loadable>
  );
}
