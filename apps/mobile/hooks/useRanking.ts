import type { Ranking } from '@arts-events/domain/ranking/ranker';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { afterNextFrame } from '../services/timeout';
import { useAppSelector } from '../store/hooks';
import { rankingOf, selectRanker, selectTaste } from '../store/ranking';
import type { RootState } from '../store/store';

/** A selector would redraw the whole screen in the tap's own frame, even with a deferred value. */
export function useTasteAFrameLate() {
  const store = useStore<RootState>();
  const [taste, setTaste] = useState(() => selectTaste(store.getState()));
  useEffect(() => {
    const read = () => selectTaste(store.getState());
    function follow() {
      if (read() !== taste) afterNextFrame(() => setTaste(read()));
    }
    follow();
    return store.subscribe(follow);
  }, [store, taste]);
  return taste;
}

/** Null for a guest. It follows a reaction by a frame, so that the tapped button is drawn first. */
export const useRanking = (): Ranking | null =>
  rankingOf(useAppSelector(selectRanker), useTasteAFrameLate());
