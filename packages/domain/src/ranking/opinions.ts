import type { Feature } from './feature-index';

/** What a person has stated, as bits, so that an event's features add up in one pass. */
export const STATED = { boost: 1, block: 2, followed: 4, avoided: 8, picked: 16 };

/** What one person has said of one feature, and what their reactions say of it. */
export interface Opinion {
  feature: Feature;
  /** Any of `STATED`. */
  stated: number;
  likes: number;
  dislikes: number;
  /** Likes and dislikes, with older ones counting less. */
  forceFor: number;
  forceAgainst: number;
  /** Likes less dislikes among the last ten reactions. */
  recentNet: number;
  /** Above 0 for a liking, below for an aversion. */
  weight: number;
  /** Three net likes among the last ten reactions. */
  isStreak: boolean;
  /** Three net dislikes, however long ago. */
  isRejected: boolean;
}

interface Linked extends Opinion {
  featureId: number;
  next: Linked | undefined;
}

const BUCKET_BITS = 0x7ff;

/** A person's opinions by feature id. A feed asks some 20,000 times, which a Map makes slow. */
export class Opinions {
  readonly all: Opinion[] = [];
  private readonly buckets = new Array<Linked | undefined>(BUCKET_BITS + 1);

  find(featureId: number): Opinion | undefined {
    let opinion = this.buckets[featureId & BUCKET_BITS];
    while (opinion && opinion.featureId !== featureId) opinion = opinion.next;
    return opinion;
  }

  of(feature: Feature): Opinion {
    return this.find(feature.id) ?? this.add(feature);
  }

  private add(feature: Feature): Opinion {
    const bucket = feature.id & BUCKET_BITS;
    const opinion: Linked = {
      featureId: feature.id,
      next: this.buckets[bucket],
      feature,
      stated: 0,
      likes: 0,
      dislikes: 0,
      forceFor: 0,
      forceAgainst: 0,
      recentNet: 0,
      weight: 0,
      isStreak: false,
      isRejected: false,
    };
    this.all.push((this.buckets[bucket] = opinion));
    return opinion;
  }
}
