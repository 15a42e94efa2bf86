import { AccountGate } from '../components/AccountGate';
import { PlacesEditor } from '../components/places/PlacesEditor';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { selectPreferences } from '../store/account';
import { saveChoices } from '../store/choices';
import { useAppDispatch, useAppSelector } from '../store/hooks';

export function PlacesScreen() {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  return (
    <Screen title="Places">
      <AccountGate hint="Choose the neighborhoods and venues that you’re willing to travel to.">
        <Text color="muted">
          With no neighborhood chosen, your feed covers the whole region. Venues you follow always
          show, and those you avoid never do.
        </Text>
        <PlacesEditor
          choices={preferences}
          onChange={(choices) => dispatch(saveChoices(() => choices))}
        />
      </AccountGate>
    </Screen>
  );
}
