import { termLabel } from '@arts-events/domain/ranking/reasons';
import { StyleSheet, View } from 'react-native';
import { lightTap } from '../../services/haptics';
import { selectPreferences } from '../../store/account';
import { selectVenueNameOf } from '../../store/catalog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enqueue } from '../../store/queue';
import { tasteDrafted } from '../../store/session';
import { space } from '../../theme/scales';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip, ChipWrap } from '../Chip';
import { Text } from '../Text';
import { tasteError, TasteField } from './TasteField';

const LISTS = {
  boosts: { title: 'More of', noun: 'boost', icon: 'arrow-up' },
  blocks: { title: 'Never show', noun: 'block', icon: 'ban' },
} as const;

function TermChips({ list, terms }: { list: keyof typeof LISTS; terms: string[] }) {
  const dispatch = useAppDispatch();
  const venueNameOf = useAppSelector(selectVenueNameOf);
  const { title, noun, icon } = LISTS[list];
  if (terms.length === 0) return null;
  return (
    <View style={styles.list}>
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      <ChipWrap>
        {terms.map((term) => {
          const label = termLabel(term, venueNameOf);
          return (
            <Chip
              key={term}
              label={label}
              accessibilityLabel={`Remove the ${label} ${noun}`}
              icon={icon}
              trailingIcon="close"
              onPress={() => dispatch(enqueue({ type: 'removeTerm', list, term }))}
            />
          );
        })}
      </ChipWrap>
    </View>
  );
}

export function TasteEditor() {
  const dispatch = useAppDispatch();
  const { tasteText, parseStatus, parsedBoosts, parsedBlocks } = useAppSelector(selectPreferences);
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  const text = useAppSelector((state) => state.session.tasteDraft) ?? tasteText;

  function save() {
    lightTap();
    dispatch(enqueue({ type: 'saveTaste', text: text.trim() }));
    // The draft stays, so that a refusal cannot take the typed text with it.
    dispatch(tasteDrafted(text.trim()));
  }

  return (
    <Card>
      <TasteField text={text} onChange={(draft) => dispatch(tasteDrafted(draft))} />
      <Button
        label="Save"
        onPress={save}
        isDisabled={text.trim() === tasteText || tasteError(text) !== null}
      />
      {parseStatus === 'pending' && (
        <Banner
          icon="hourglass-outline"
          message={
            isOnline
              ? 'Reading your description…'
              : 'Saved. It will be read when you’re back online.'
          }
        />
      )}
      {parseStatus === 'failed' && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message="Couldn't read that — try simpler phrasing"
        />
      )}
      <TermChips list="boosts" terms={parsedBoosts} />
      <TermChips list="blocks" terms={parsedBlocks} />
    </Card>
  );
}

const styles = StyleSheet.create({ list: { gap: space.xs } });
