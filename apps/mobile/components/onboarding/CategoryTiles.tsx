import { CATEGORY_LABELS } from '@arts-events/domain/display';
import { CATEGORIES, type Category } from '@arts-events/domain/records';
import { View } from 'react-native';
import { withItems } from '../../store/choices';
import { radius, shadow, space } from '../../theme/scales';
import { makeStyles, useTheme } from '../../theme/theme';
import { CATEGORY_ICONS } from '../events/category-icons';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  picked: Category[];
  onChange: (picked: Category[]) => void;
}

export function CategoryTiles({ picked, onChange }: Props) {
  const styles = useStyles();
  const { categoryColors } = useTheme();
  return (
    <View style={styles.grid}>
      {CATEGORIES.map((category) => {
        const isPicked = picked.includes(category);
        const { tint, ink } = categoryColors[category];
        return (
          <Touchable
            key={category}
            role="checkbox"
            aria-checked={isPicked}
            onPress={() => onChange(withItems(picked, [category], !isPicked))}
            style={[styles.tile, isPicked && { backgroundColor: tint, borderColor: ink }]}
          >
            <View style={styles.marks}>
              <Icon name={CATEGORY_ICONS[category]} size={28} tint={ink} />
              {isPicked && <Icon name="checkmark-circle" tint={ink} />}
            </View>
            <Text variant="strong">{CATEGORY_LABELS[category]}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.group,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadow.resting,
  },
  marks: { flexDirection: 'row', justifyContent: 'space-between' },
}));
