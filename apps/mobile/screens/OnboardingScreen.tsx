import { NO_CHOICES } from '@arts-events/domain/filters';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { CategoryTiles } from '../components/onboarding/CategoryTiles';
import { PlacesEditor } from '../components/places/PlacesEditor';
import { Screen } from '../components/Screen';
import { TasteField, tasteError } from '../components/taste/TasteField';
import { Text } from '../components/Text';
import { useSystemBack } from '../hooks/useSystemBack';
import { lightTap } from '../services/haptics';
import { saveChoices } from '../store/choices';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { enqueue } from '../store/queue';
import { onboardingFinished } from '../store/session';
import { space } from '../theme/scales';
import { makeStyles } from '../theme/theme';

const STEPS = [
  { title: 'What do you go out for?', hint: 'These move up your feed. You’ll still see the rest.' },
  { title: 'Where will you go?', hint: 'Pick neighborhoods, or none to see the whole region.' },
  { title: 'Anything else?', hint: 'Say what you love and what to leave out, in your own words.' },
];

export function OnboardingScreen() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const needsOnboarding = useAppSelector((state) => state.session.needsOnboarding);
  const [step, setStep] = useState(0);
  const [choices, setChoices] = useState(NO_CHOICES);
  const [text, setText] = useState('');
  const back = step === 0 ? null : () => setStep(step - 1);
  useSystemBack(back);
  if (!needsOnboarding) return <Redirect href="/" />;
  const isLast = step === STEPS.length - 1;

  function advance(tasteText: string) {
    lightTap();
    if (!isLast) return setStep(step + 1);
    dispatch(saveChoices(() => choices));
    if (tasteText !== '') dispatch(enqueue({ type: 'saveTaste', text: tasteText }));
    dispatch(onboardingFinished());
  }

  return (
    <Screen
      key={step}
      title={`Step ${step + 1} of ${STEPS.length}`}
      onBack={back}
      actions={<Button variant="text" label="Skip" onPress={() => advance('')} />}
      footer={
        <Button
          label={isLast ? 'Show my feed' : 'Next'}
          isDisabled={isLast && tasteError(text) !== null}
          onPress={() => advance(text.trim())}
        />
      }
    >
      <View style={styles.progress}>
        {STEPS.map(({ title }, index) => (
          <View key={title} style={[styles.bar, index <= step && styles.reached]} />
        ))}
      </View>
      <View style={styles.question}>
        <Text role="heading" variant="title">
          {STEPS[step]?.title}
        </Text>
        <Text color="muted">{STEPS[step]?.hint}</Text>
      </View>
      {step === 0 && (
        <CategoryTiles
          picked={choices.categories}
          onChange={(categories) => setChoices({ ...choices, categories })}
        />
      )}
      {step === 1 && <PlacesEditor choices={choices} onChange={setChoices} />}
      {isLast && (
        <Card>
          <TasteField text={text} onChange={setText} />
        </Card>
      )}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  progress: { flexDirection: 'row', gap: 6 },
  bar: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.decoration },
  question: { gap: space.xs },
}));
