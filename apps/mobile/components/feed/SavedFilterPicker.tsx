import { isEmptyFilter } from '@arts-events/domain/filters';
import { savedFilterRefusal } from '@arts-events/domain/saved-filters';
import { filterNameSchema } from '@arts-events/domain/schemas';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { lightTap } from '../../services/haptics';
import { selectSavedFilters } from '../../store/account';
import { filterChosen } from '../../store/feed';
import { selectActiveFilter, selectActiveSavedFilter } from '../../store/filters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enqueue } from '../../store/queue';
import { toastShown } from '../../store/toast';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { describeFilter } from '../filters/describe';
import { CheckRow, SettingsGroup, SwitchRow } from '../Settings';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { validationError } from '../validation';

function SaveForm({ onSaved }: { onSaved: () => void }) {
  const dispatch = useAppDispatch();
  const active = useAppSelector(selectActiveFilter);
  const saved = useAppSelector(selectSavedFilters);
  const neighborhoods = useAppSelector((state) => state.catalog.neighborhoods);
  const [name, setName] = useState('');
  const [isDefault, setIsDefault] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function save() {
    const { categories, neighborhoodIds, freeOnly, dateRange } = active;
    const filter = {
      id: randomUUID(),
      name: name.trim(),
      isDefault,
      categories,
      neighborhoodIds,
      freeOnly,
      dateRange,
    };
    const refusal = savedFilterRefusal(filter, saved) ?? validationError(filterNameSchema, name);
    if (refusal) return setError(refusal);
    lightTap();
    dispatch(enqueue({ type: 'createFilter', filter }));
    dispatch(filterChosen({ filter, savedId: filter.id }));
    dispatch(toastShown({ message: `Saved “${filter.name}”` }));
    onSaved();
  }

  return (
    <>
      <Text color="muted">{describeFilter(active, neighborhoods)}</Text>
      <TextField
        autoFocus
        label="Filter name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        enterKeyHint="done"
        error={error}
      />
      <SettingsGroup>
        <SwitchRow
          label="Make it my default"
          subtitle="Applied whenever the app opens"
          isOn={isDefault}
          onChange={setIsDefault}
        />
      </SettingsGroup>
      <Button label="Save" onPress={save} />
    </>
  );
}

function FilterList({ onClose, onSave }: { onClose: () => void; onSave: () => void }) {
  const dispatch = useAppDispatch();
  const saved = useAppSelector(selectSavedFilters);
  const activeId = useAppSelector(selectActiveSavedFilter)?.id;
  const active = useAppSelector(selectActiveFilter);
  const canSave = !isEmptyFilter(active);
  const neighborhoods = useAppSelector((state) => state.catalog.neighborhoods);

  function manage() {
    onClose();
    router.push('/filters');
  }

  return (
    <>
      {saved.length > 0 && (
        <SettingsGroup>
          {saved.map((filter) => (
            <CheckRow
              key={filter.id}
              role="radio"
              label={filter.name}
              subtitle={`${filter.isDefault ? 'Default · ' : ''}${describeFilter(filter, neighborhoods)}`}
              isOn={filter.id === activeId}
              onChange={() => {
                dispatch(filterChosen({ filter, savedId: filter.id }));
                onClose();
              }}
            />
          ))}
        </SettingsGroup>
      )}
      <Text color="muted">
        {canSave
          ? `Showing now: ${describeFilter(active, neighborhoods)}`
          : 'Set a category, dates, Free or neighborhoods, then save them here to use again.'}
      </Text>
      <Button
        icon="bookmark-outline"
        label="Save current filter"
        isDisabled={!canSave}
        onPress={onSave}
      />
      {saved.length > 0 && <Button variant="text" label="Manage saved filters" onPress={manage} />}
    </>
  );
}

export function SavedFilterPicker() {
  const requireSignIn = useRequireSignIn();
  const active = useAppSelector(selectActiveSavedFilter);
  const [view, setView] = useState<'list' | 'form' | null>(null);
  const close = () => setView(null);
  return (
    <>
      <Chip
        icon={active ? 'bookmark' : 'bookmark-outline'}
        label={active?.name ?? 'Saved'}
        accessibilityLabel={active ? `Saved filters: ${active.name} is active` : 'Saved filters'}
        isActive={active !== undefined}
        onPress={() => requireSignIn(() => setView('list'))}
      />
      <Sheet
        title={view === 'form' ? 'Save current filter' : 'Saved filters'}
        isOpen={view !== null}
        onClose={close}
      >
        {view === 'form' ? (
          <SaveForm onSaved={close} />
        ) : (
          <FilterList onClose={close} onSave={() => setView('form')} />
        )}
      </Sheet>
    </>
  );
}
