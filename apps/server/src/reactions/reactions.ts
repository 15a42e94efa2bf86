import { randomUUID } from 'node:crypto';
import type { Reaction } from '@arts-events/domain/records';
import type { ReactionInput } from '@arts-events/domain/schemas';
import { instantOf, msOf } from '@arts-events/domain/time';
import type { CatalogSnapshot } from '../catalog/snapshot';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { withUserLock } from '../db/user-lock';
import { requireEvent } from '../events/require-event';
import { deleteReactions, insertReaction, readReactions } from './queries';

/** A person's reactions to an event, under any id that it has had. */
async function reactionsTo(db: Database, snapshot: CatalogSnapshot, userId: string, id: string) {
  const all = await readReactions(db, userId);
  return all.filter(({ eventId }) => snapshot.event(eventId)?.id === id);
}

const eventIdsOf = (reactions: Reaction[]) => reactions.map(({ eventId }) => eventId);

/** Replaces the person's reaction to the event. The same request again changes nothing. */
export async function react(
  { db, catalog, clock }: Context,
  userId: string,
  askedId: string,
  input: ReactionInput,
): Promise<Reaction> {
  const { event, snapshot } = await requireEvent(catalog, askedId);
  return withUserLock(db, userId, async (transaction) => {
    const earlier = await reactionsTo(transaction, snapshot, userId, event.id);
    const standing = earlier.at(-1);
    if (standing?.kind === input.kind && (input.id ?? standing.id) === standing.id) {
      return { ...standing, eventId: event.id };
    }
    const reaction = {
      id: input.id ?? randomUUID(),
      userId,
      eventId: event.id,
      kind: input.kind,
      // A phone whose clock runs fast must not keep its reactions the most recent for ever.
      createdAt: instantOf(Math.min(+clock(), msOf(input.createdAt ?? Infinity))),
    };
    await deleteReactions(transaction, userId, eventIdsOf(earlier));
    await insertReaction(transaction, reaction);
    return reaction;
  });
}

export async function undoReaction({ db, catalog }: Context, userId: string, askedId: string) {
  const { event, snapshot } = await requireEvent(catalog, askedId);
  await withUserLock(db, userId, async (transaction) => {
    const earlier = await reactionsTo(transaction, snapshot, userId, event.id);
    await deleteReactions(transaction, userId, eventIdsOf(earlier));
  });
}
