import {
  type Catalog,
  EVIDENCE_LEVELS,
  type Evidence,
  type Source,
} from '@arts-events/collector/catalog/catalog';
import { type Health, nextCheckAt } from '@arts-events/collector/health/health';
import type { Instant, Region } from '@arts-events/domain/records';
import { type CollectionContext, whyOff } from './due';
import { readSourceState } from './sources';

interface SourceHealth extends Partial<Health> {
  status: 'off' | 'unchecked' | 'ok' | 'flagged';
  offReason: string | null;
  nextCheckAt: Instant | null;
  /** The address that was last read, which discovery may have found. */
  feedUrl: string | null;
}

export interface SourceRow extends Pick<
  Source,
  'id' | 'url' | 'reader' | 'evidence' | 'basis' | 'enabled'
> {
  venues: { id: string; region: Region | undefined }[];
  health: SourceHealth;
}

export function regionsOfVenues({
  venues,
  neighborhoods,
}: Catalog): Map<string, Region | undefined> {
  const regions = new Map(neighborhoods.map(({ id, region }) => [id, region]));
  return new Map(venues.map(({ id, neighborhoodId }) => [id, regions.get(neighborhoodId)]));
}

export async function readSourceRows({ db, region }: CollectionContext): Promise<SourceRow[]> {
  const regions = regionsOfVenues(region);
  const rowOf = async (source: Source): Promise<SourceRow> => {
    const { health, lastRead } = (await readSourceState(db, source.id)) ?? {};
    const offReason = whyOff(source);
    const checkedStatus = health?.flags.length ? 'flagged' : 'ok';
    return {
      id: source.id,
      url: source.url,
      reader: lastRead?.reader ?? source.reader,
      evidence: source.evidence,
      basis: source.basis,
      enabled: offReason === null,
      venues: source.venueIds.map((id) => ({ id, region: regions.get(id) })),
      health: {
        status: offReason ? 'off' : health ? checkedStatus : 'unchecked',
        offReason,
        ...health,
        nextCheckAt: health && !offReason ? nextCheckAt(health) : null,
        feedUrl: lastRead?.url ?? null,
      },
    };
  };
  return Promise.all(region.sources.map(rowOf));
}

/** Each venue's best evidence, among the sources that are on with no key given. */
export function evidenceByVenue({ sources }: Catalog): Map<string, Evidence> {
  const onByDefault = sources.filter((source) => !whyOff(source, {}));
  const claims = EVIDENCE_LEVELS.toReversed().flatMap((level) =>
    onByDefault
      .filter(({ evidence }) => evidence === level)
      .flatMap(({ venueIds }) => venueIds.map((id) => [id, level] as const)),
  );
  return new Map(claims);
}
