import { describeReaction } from '@arts-events/domain/ranking/reasons';
import type { EventSummary, ReactionKind } from '@arts-events/domain/records';
import { randomUUID } from 'expo-crypto';
import { afterNextFrame } from '../services/timeout';
import { selectReactionsByEvent } from './account';
import { selectVenueNameOf } from './catalog';
import { readClock } from './clock';
import { enqueue } from './queue';
import { selectRanking } from './ranking';
import type { AppThunk } from './store';
import { toastShown } from './toast';
import type { Write } from './writes';

/** Replaces any earlier reaction to the event, says what that changed, and offers Undo. */
export const react =
  (event: EventSummary, kind: ReactionKind): AppThunk =>
  (dispatch, getState) => {
    const eventId = event.id;
    const previous = selectReactionsByEvent(getState()).get(eventId);
    const createdAt = readClock(getState()).toISOString();
    dispatch(
      enqueue({ type: 'react', reaction: { id: randomUUID(), eventId, kind, createdAt, event } }),
    );

    const undo: Write = previous
      ? { type: 'react', reaction: previous }
      : { type: 'unreact', eventId };

    afterNextFrame(() => {
      const ranking = selectRanking(getState());
      if (!ranking) return;
      const message = describeReaction(ranking, event, kind, selectVenueNameOf(getState()));
      dispatch(toastShown({ message, undo }));
    });
  };

export const unreact =
  (eventId: string): AppThunk =>
  (dispatch, getState) => {
    const reaction = selectReactionsByEvent(getState()).get(eventId);
    if (!reaction) return;
    dispatch(enqueue({ type: 'unreact', eventId }));
    dispatch(toastShown({ message: 'Reaction removed', undo: { type: 'react', reaction } }));
  };
