export type Band = 'top' | 'good' | 'others';

export const BANDS: readonly Band[] = ['top', 'good', 'others'];
export const BAND_LABELS: Record<Band, string> = {
  top: 'Top picks',
  good: 'Also good',
  others: 'Others',
};

/** Each is a number from 0 to 1. */
export interface ScoreTerms {
  categoryLikeRatio: number;
  tagBoostMatch: number;
  tagBlockMatch: number;
  followedVenue: number;
  avoidedVenue: number;
}

export const BASE_SCORE = 0.5;
export const SCORE_WEIGHTS: ScoreTerms = {
  categoryLikeRatio: 0.15,
  tagBoostMatch: 0.2,
  tagBlockMatch: -0.4,
  followedVenue: 0.15,
  avoidedVenue: -1,
};

export const clamp = (value: number): number => (value < 0 ? 0 : value > 1 ? 1 : value);

/** A sum as whole points out of 100. The nudge rounds an exact half up in any order of addition. */
export const pointsOf = (sum: number): number => Math.round(clamp(sum) * 100 + 1e-9);

/** Rounded to two decimals, so that 0.5 + 0.2 is a Top pick whatever floating point makes of it. */
export function scoreOf(terms: ScoreTerms): number {
  const sum =
    BASE_SCORE +
    SCORE_WEIGHTS.categoryLikeRatio * terms.categoryLikeRatio +
    SCORE_WEIGHTS.tagBoostMatch * terms.tagBoostMatch +
    SCORE_WEIGHTS.tagBlockMatch * terms.tagBlockMatch +
    SCORE_WEIGHTS.followedVenue * terms.followedVenue +
    SCORE_WEIGHTS.avoidedVenue * terms.avoidedVenue;
  return pointsOf(sum) / 100;
}

export const bandOf = (score: number): Band =>
  score >= 0.7 ? 'top' : score >= 0.4 ? 'good' : 'others';
