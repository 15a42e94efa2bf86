import { AccountGate } from '../components/AccountGate';
import { CategoryTiles } from '../components/onboarding/CategoryTiles';
import { Screen } from '../components/Screen';
import { LearnedTaste } from '../components/taste/LearnedTaste';
import { RecentReactions } from '../components/taste/RecentReactions';
import { TasteEditor } from '../components/taste/TasteEditor';
import { Text } from '../components/Text';
import { selectPreferences } from '../store/account';
import { saveChoices } from '../store/choices';
import { useAppDispatch, useAppSelector } from '../store/hooks';

export function TasteScreen() {
  const dispatch = useAppDispatch();
  const picked = useAppSelector((state) => selectPreferences(state).categories);
  return (
    <Screen title="Taste">
      <AccountGate hint="Describe what you love, and your feed reorders itself around it.">
        <TasteEditor />
        <LearnedTaste />
        <RecentReactions />
        <Text role="heading" variant="overline" color="muted">
          Favorite categories
        </Text>
        <CategoryTiles
          picked={picked}
          onChange={(categories) =>
            dispatch(saveChoices((choices) => ({ ...choices, categories })))
          }
        />
      </AccountGate>
    </Screen>
  );
}
