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

const FILTER_BITS = 0xfff;

/** A person's opinions by feature id. */
export class Opinions {
  readonly all: Opinion[] = [];
  private readonly byId = new Map<number, Opinion>();
  /** A feed asks some 20,000 times, mostly in vain. An id's low bits rule out most of those cheaply. */
  private readonly mayHold = new Uint8Array(FILTER_BITS + 1);

  find(featureId: number): Opinion | undefined {
    return this.mayHold[featureId & FILTER_BITS] ? this.byId.get(featureId) : undefined;
  }

  of(feature: Feature): Opinion {
    let opinion = this.find(feature.id);
    if (!opinion) {
      opinion = {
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
      this.all.push(opinion);
      this.byId.set(feature.id, opinion);
      this.mayHold[feature.id & FILTER_BITS] = 1;
    }
    return opinion;
  }
}
