import { CATEGORY_LABELS } from '@arts-events/domain/display';
import { NO_FILTER } from '@arts-events/domain/filters';
import { CATEGORIES, DATE_RANGES, type Filter } from '@arts-events/domain/records';
import { type PropsWithChildren, useState } from 'react';
import { withItems } from '../../store/choices';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../Button';
import { Chip, ChipRow } from '../Chip';
import { CATEGORY_ICONS } from '../events/category-icons';
import { NeighborhoodPicker } from '../places/NeighborhoodPicker';
import { CheckRow, SettingsGroup } from '../Settings';
import { Sheet } from '../Sheet';
import { filterLabels, RANGE_LABELS } from './describe';

type Part = 'Category' | 'Dates' | 'Neighborhoods';

interface Props extends PropsWithChildren {
  filter: Filter;
  onChange: (filter: Filter) => void;
}

/** Children are further chips, placed before the filter's own. */
export function FilterChips({ filter, onChange, children }: Props) {
  const neighborhoods = useAppSelector((state) => state.catalog.neighborhoods);
  const [open, setOpen] = useState<Part | null>(null);
  const labels = filterLabels(filter, neighborhoods);
  const change = (part: Partial<Filter>) => onChange({ ...filter, ...part });
  const close = () => setOpen(null);
  const done = <Button label="Done" onPress={close} />;
  const sheetOf = (part: Part) => ({ title: part, isOpen: open === part, onClose: close });
  const opener = (part: Part, value: string | undefined) => ({
    key: part,
    label: value ?? part,
    accessibilityLabel: value ? `${part}: ${value}` : part,
    trailingIcon: 'chevron-down' as const,
    isActive: value !== undefined,
    onPress: () => setOpen(part),
  });
  const chips = [
    opener('Dates', labels.dates),
    opener('Category', labels.categories),
    {
      key: 'Free',
      role: 'checkbox' as const,
      label: 'Free',
      isActive: filter.freeOnly,
      onPress: () => change({ freeOnly: !filter.freeOnly }),
    },
    opener('Neighborhoods', labels.neighborhoods),
  ];
  const draw = ({ key, ...chip }: (typeof chips)[number]) => <Chip key={key} {...chip} />;

  // The row is wider than a phone, so the chips that narrow the list lead it.
  const inForce = chips.filter(({ isActive }) => isActive);
  return (
    <>
      <ChipRow rewindsOn={inForce.length}>
        {inForce.length > 0 && (
          <Chip icon="close" accessibilityLabel="Clear" onPress={() => onChange(NO_FILTER)} />
        )}
        {children}
        {[...inForce, ...chips.filter(({ isActive }) => !isActive)].map(draw)}
      </ChipRow>
      <Sheet {...sheetOf('Category')} footer={done}>
        <SettingsGroup>
          {CATEGORIES.map((category) => (
            <CheckRow
              key={category}
              icon={CATEGORY_ICONS[category]}
              label={CATEGORY_LABELS[category]}
              isOn={filter.categories.includes(category)}
              onChange={(isOn) =>
                change({ categories: withItems(filter.categories, [category], isOn) })
              }
            />
          ))}
        </SettingsGroup>
      </Sheet>
      <Sheet {...sheetOf('Dates')}>
        <SettingsGroup>
          {[null, ...DATE_RANGES].map((dateRange) => (
            <CheckRow
              key={dateRange ?? 'any'}
              role="radio"
              label={dateRange ? RANGE_LABELS[dateRange] : 'Any date'}
              subtitle={dateRange === 'weekend' ? 'Friday 5 PM through Sunday' : undefined}
              isOn={filter.dateRange === dateRange}
              onChange={() => {
                change({ dateRange });
                close();
              }}
            />
          ))}
        </SettingsGroup>
      </Sheet>
      <Sheet {...sheetOf('Neighborhoods')} footer={done}>
        <NeighborhoodPicker
          pickedIds={filter.neighborhoodIds}
          onChange={(neighborhoodIds) => change({ neighborhoodIds })}
        />
      </Sheet>
    </>
  );
}
