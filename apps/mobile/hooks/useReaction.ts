import type { EventSummary, ReactionKind } from '@arts-events/domain/records';
import { lightTap } from '../services/haptics';
import { selectReactionsByEvent } from '../store/account';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { react, unreact } from '../store/reactions';
import { useRequireSignIn } from './useRequireSignIn';

/** The person's reaction to an event, and a toggle: choosing the same one again takes it back. */
export function useReaction(event: EventSummary) {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const chosen = useAppSelector((state) => selectReactionsByEvent(state).get(event.id)?.kind);

  function toggle(kind: ReactionKind) {
    lightTap();
    requireSignIn(() => dispatch(kind === chosen ? unreact(event.id) : react(event, kind)));
  }

  return [chosen, toggle] as const;
}
