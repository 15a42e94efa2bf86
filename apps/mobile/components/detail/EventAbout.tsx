import { tagLabel } from '@arts-events/domain/vocabulary/tags';
import { useState } from 'react';
import { openPage } from '../../services/browser';
import { Button } from '../Button';
import { Card } from '../Card';
import { Tag, TagWrap } from '../Tag';
import { Text } from '../Text';
import type { ShownEvent } from './useEvent';

const LONG_DESCRIPTION = 600;
const LINES_AT_FIRST = 8;

export function EventAbout({
  event,
  details,
  hasFailed,
}: Omit<ShownEvent, 'venue'> & { hasFailed: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  const isCut = !isOpen && details !== undefined && details.description.length > LONG_DESCRIPTION;
  const standIn = details
    ? 'The venue’s own page has the details.'
    : hasFailed
      ? 'The description needs a connection.'
      : 'Loading…';
  return (
    <Card heading={{ icon: 'information-circle-outline', title: 'About' }}>
      {details?.description ? (
        <Text selectable numberOfLines={isCut ? LINES_AT_FIRST : undefined}>
          {details.description}
        </Text>
      ) : (
        <Text color="muted">{standIn}</Text>
      )}
      {isCut && <Button variant="text" label="Read more" onPress={() => setIsOpen(true)} />}
      {event.tags.length > 0 && (
        <TagWrap>
          {event.tags.map((tag) => (
            <Tag key={tag} label={tagLabel(tag)} />
          ))}
        </TagWrap>
      )}
      {details && (
        <Button
          variant="outlined"
          icon="open-outline"
          label="Tickets and details"
          onPress={() => void openPage(details.sourceUrl)}
        />
      )}
    </Card>
  );
}
