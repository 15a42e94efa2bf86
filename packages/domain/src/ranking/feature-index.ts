import { categoryTerm, splitTerm, type Term, type TermKind } from '../terms';
import { featuresOf, type Rankable } from './features';
import type { RankingStats } from './stats';

export interface Feature {
  /** Counts up from 0 within one index. */
  id: number;
  term: Term;
  kind: TermKind;
  /** Liking something rare says more than liking something common. */
  rarity: number;
  /** Is it a tag, performer or series on few enough events for three reactions to settle it? */
  isDistinctive: boolean;
  /** Is it a category so large or so mixed that sharing it is no reason for a Top pick? */
  isCommon: boolean;
  appeal: number;
}

export interface IndexedEvent {
  features: Feature[];
  featureIds: number[];
  categoryId: number;
  /** Each feature's share, so that an event with many does not outweigh one with few. */
  scale: number;
  /** The mean appeal of its features. */
  appeal: number;
}

const DISTINCTIVE_SHARE = 0.1;
/** In a small catalog, a tenth would be too few events for any genre. */
const DISTINCTIVE_COUNT = 25;
const COMMON_SHARE = 0.4;
/** Knowing little of an event does not make it a close match. */
const MIN_SIZE = 4;

/** Works out once, for everyone, what the statistics say of each feature and event. */
export class FeatureIndex {
  private readonly features = new Map<Term, Feature>();
  private readonly events = new WeakMap<Rankable, IndexedEvent>();

  constructor(private readonly stats: RankingStats) {}

  event(event: Rankable): IndexedEvent {
    let indexed = this.events.get(event);
    if (!indexed) {
      const features = featuresOf(event).map((term) => this.feature(term));
      // A long bill counts as one feature, or a festival could never match as well as a solo show.
      const size = features.length - Math.max(0, event.performers.length - 1);
      indexed = {
        features,
        featureIds: features.map(({ id }) => id),
        categoryId: this.feature(categoryTerm(event.category)).id,
        scale: 1 / Math.max(MIN_SIZE, size),
        appeal: features.reduce((total, { appeal }) => total + appeal, 0) / features.length,
      };
      this.events.set(event, indexed);
    }
    return indexed;
  }

  feature(term: Term): Feature {
    let feature = this.features.get(term);
    if (!feature) {
      const { eventCount, featureCounts, appeal } = this.stats;
      const { kind, id } = splitTerm(term);
      const count = valueOf(featureCounts, term) ?? 1;
      const isOver = (share: number) => count > Math.max(DISTINCTIVE_COUNT, share * eventCount);
      feature = {
        id: this.features.size,
        term,
        kind,
        rarity: Math.log1p(Math.max(eventCount, count) / count),
        isDistinctive: !isOver(DISTINCTIVE_SHARE) && kind !== 'venue' && kind !== 'category',
        isCommon: kind === 'category' && (id === 'other' || isOver(COMMON_SHARE)),
        appeal: valueOf(appeal, term) ?? 0,
      };
      this.features.set(term, feature);
    }
    return feature;
  }
}

function valueOf(values: Record<Term, number>, term: Term): number | undefined {
  return Object.hasOwn(values, term) ? values[term] : undefined;
}
