import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NOISE_TYPES } from '@/domain/event';
import type { TimelineFilter } from '@/domain/timeline';
import { useWording } from '@/hooks/useWording';
import { toggled } from '@/lib/toggled';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';
import { Chip, ChipStrip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { TextField } from '../ui/TextField';

interface FilterBarProps {
  filter: TimelineFilter;
  onChange: (changes: Partial<TimelineFilter>) => void;
  onJump: () => void;
  onSelect: () => void;
}

type FilterChipsProps = Omit<TimelineFilter, 'search'> & Pick<FilterBarProps, 'onChange'>;

/** Apart from the search, so that a keystroke does not draw them again. */
const FilterChips = memo(function FilterChips({ types, nightOnly, onChange }: FilterChipsProps) {
  const words = useWording();
  const { t } = words;
  return (
    <ChipStrip role="group" aria-label={t('timeline.filters')}>
      <Chip
        role="checkbox"
        icon="moon"
        label={t('timeline.night')}
        selected={nightOnly}
        onPress={() => onChange({ nightOnly: !nightOnly })}
      />
      {[null, ...NOISE_TYPES].map((type) => (
        <Chip
          key={type}
          role="checkbox"
          label={type ? words.type(type) : t('timeline.untyped')}
          selected={types.includes(type)}
          onPress={() => onChange({ types: [...toggled(types, type)] })}
        />
      ))}
    </ChipStrip>
  );
});

export function FilterBar({ filter, onChange, onJump, onSelect }: FilterBarProps): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  return (
    <Column
      gap="sm"
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.divider }]}
    >
      <Row gap="xs" style={styles.tools}>
        <TextField
          fill
          placeholder={t('timeline.search')}
          inputMode="search"
          autoCorrect={false}
          clearButtonMode="always"
          value={filter.search}
          onChangeText={(search) => onChange({ search })}
        />
        <IconButton icon="calendar-outline" label={t('timeline.jump')} onPress={onJump} />
        <IconButton icon="checkbox-outline" label={t('timeline.select')} onPress={onSelect} />
      </Row>
      <FilterChips types={filter.types} nightOnly={filter.nightOnly} onChange={onChange} />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderBottomWidth: 1 },
  tools: { marginRight: -space.sm },
});
