import { savedFilterRefusal } from '@arts-events/domain/saved-filters';
import { filterNameSchema, MAX_SAVED_FILTERS } from '@arts-events/domain/schemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountGate } from '../components/AccountGate';
import { Dialog } from '../components/Dialog';
import { EmptyState } from '../components/EmptyState';
import { describeFilter } from '../components/filters/describe';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { SettingsGroup, SettingsRow, SwitchRow } from '../components/Settings';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { validationError } from '../components/validation';
import { selectSavedFilters } from '../store/account';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { enqueue } from '../store/queue';
import { toastShown } from '../store/toast';
import type { OwnFilter } from '../store/writes';
import { space } from '../theme/scales';

export function SavedFiltersScreen() {
  const filters = useAppSelector(selectSavedFilters);
  return (
    <Screen title="Saved filters">
      <AccountGate hint="Save the filters that you use most, and start the feed with one of them.">
        {filters.length === 0 ? (
          <EmptyState
            icon="bookmark-outline"
            title="No saved filters"
            hint="Set some filters on the feed, then choose “Save current filter”."
            action={{ label: 'Go to the feed', onPress: () => router.dismissTo('/') }}
          />
        ) : (
          <>
            {filters.map((filter) => (
              <SavedFilterCard key={filter.id} filter={filter} />
            ))}
            <Text variant="caption" color="muted" isCentered>
              {filters.length} of {MAX_SAVED_FILTERS} saved. The default is applied when the app
              opens.
            </Text>
          </>
        )}
      </AccountGate>
    </Screen>
  );
}

function SavedFilterCard({ filter }: { filter: OwnFilter }) {
  const dispatch = useAppDispatch();
  const neighborhoods = useAppSelector((state) => state.catalog.neighborhoods);
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, name } = filter;

  const update = (change: Partial<OwnFilter>) =>
    dispatch(enqueue({ type: 'updateFilter', filter: { ...filter, ...change } }));

  function remove() {
    dispatch(enqueue({ type: 'deleteFilter', id }));
    dispatch(toastShown({ message: `Deleted “${name}”`, undo: { type: 'createFilter', filter } }));
  }

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="create-outline"
        label={`Rename ${name}`}
        onPress={() => setIsRenaming(true)}
      />
      <IconButton icon="trash-outline" color="danger" label={`Delete ${name}`} onPress={remove} />
    </View>
  );
  return (
    <View role="group" aria-label={name}>
      <SettingsGroup>
        <SettingsRow
          label={name}
          subtitle={describeFilter(filter, neighborhoods)}
          trailing={actions}
        />
        <SwitchRow
          label="Default"
          isOn={filter.isDefault}
          onChange={(isDefault) => update({ isDefault })}
        />
      </SettingsGroup>
      {isRenaming && (
        <RenameDialog
          filter={filter}
          onSave={(next) => update({ name: next })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

interface RenameProps {
  filter: OwnFilter;
  onSave: (name: string) => void;
  onClose: () => void;
}

function RenameDialog({ filter, onSave, onClose }: RenameProps) {
  const saved = useAppSelector(selectSavedFilters);
  const [name, setName] = useState(filter.name);
  const [error, setError] = useState<string | null>(null);

  function save() {
    const refusal =
      validationError(filterNameSchema, name) ?? savedFilterRefusal({ ...filter, name }, saved);
    if (refusal) return setError(refusal);
    onSave(name.trim());
    onClose();
  }

  return (
    <Dialog
      isOpen
      onClose={onClose}
      icon="create-outline"
      title="Rename filter"
      confirm={{ label: 'Save', onPress: save }}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label="Filter name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        error={error}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginRight: -space.sm } });
