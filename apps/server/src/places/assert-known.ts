import type { Places } from '../catalog/places';
import { HttpError } from '../errors';

export function assertKnown(places: Places, kind: 'venue' | 'neighborhood', ids: string[]): void {
  const unknown = ids.find((id) => !places[kind](id));
  if (unknown !== undefined) throw new HttpError(400, `There is no ${kind} “${unknown}”.`);
}
