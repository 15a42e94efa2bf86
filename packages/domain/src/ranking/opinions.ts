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

/** A person's opinions by feature id. A feed asks some 20,000 times, which a Map makes slow. */
export class Opinions {
  readonly all: Opinion[] = [];
  /** For each feature, its place in `all` plus one, or 0. */
  private readonly places: Uint32Array;

  /** @param featureCount Only features with a lower id can be given an opinion. */
  constructor(featureCount: number) {
    this.places = new Uint32Array(featureCount);
  }

  find(featureId: number): Opinion | undefined {
    const place = featureId < this.places.length ? this.places[featureId] : 0;
    return place ? this.all[place - 1] : undefined;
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
      this.places[feature.id] = this.all.push(opinion);
    }
    return opinion;
  }
}
