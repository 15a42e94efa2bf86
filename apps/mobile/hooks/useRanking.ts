import type { Ranking } from '@arts-events/domain/ranking/ranker';
import { useDeferredValue } from 'react';
import { useAppSelector } from '../store/hooks';
import { rankingOf, selectRanker, selectTaste } from '../store/ranking';

/** Null for a guest. It follows a reaction by a frame, so that the tapped button is drawn first. */
export function useRanking(): Ranking | null {
  const taste = useDeferredValue(useAppSelector(selectTaste));
  return rankingOf(useAppSelector(selectRanker), taste);
}
