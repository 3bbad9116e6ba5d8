import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { NoiseEvent } from '@/domain/event';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { LiveText } from '../ui/LiveText';
import { DeleteEventsDialog } from './DeleteEventsDialog';
import { MoveSheet } from './MoveSheet';
import { SetTypeSheet } from './SetTypeSheet';

const ACTIONS = [
  { title: 'action.delete', variant: 'danger', Confirmation: DeleteEventsDialog },
  { title: 'timeline.move', variant: 'secondary', Confirmation: MoveSheet },
  { title: 'timeline.setType', variant: 'primary', Confirmation: SetTypeSheet },
] as const;

interface SelectionBarProps {
  selected: readonly NoiseEvent[];
  /** The events that pass the filter. */
  matches: readonly NoiseEvent[];
  /** False while older dates are still being read, which "Select all" would miss. */
  isWhole: boolean;
  onSelectAll: () => void;
  onDone: () => void;
}

export function SelectionBar(props: SelectionBarProps): ReactNode {
  const { selected, matches, isWhole, onSelectAll, onDone } = props;
  const { t } = useWording();
  const { colors } = useTheme();
  const toast = useToast();
  const [chosen, setChosen] = useState<(typeof ACTIONS)[number]>();

  const hiddenNote = (): string | undefined => {
    const inView = new Set(matches);
    const count = selected.filter((event) => !inView.has(event)).length;
    return count > 0 ? t('timeline.hidden', { count }) : undefined;
  };
  const finish = (message: string): void => {
    toast.success(message);
    onDone();
  };

  return (
    <Column style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.divider }]}>
      <Row wrap gap="xs">
        <IconButton icon="close" label={t('timeline.stopSelecting')} onPress={onDone} />
        <LiveText variant="label" style={styles.grow}>
          {t('timeline.selected', { count: selected.length })}
        </LiveText>
        <Button
          compact
          variant="ghost"
          title={t('timeline.selectAll')}
          disabled={!isWhole}
          onPress={onSelectAll}
        />
      </Row>
      <Row wrap style={styles.actions}>
        {ACTIONS.map((action) => (
          <Column key={action.title} style={styles.grow}>
            <Button
              compact
              variant={action.variant}
              title={t(action.title)}
              disabled={selected.length === 0}
              onPress={() => setChosen(action)}
            />
          </Column>
        ))}
      </Row>
      {chosen && (
        <chosen.Confirmation
          events={selected}
          hiddenNote={hiddenNote()}
          onDone={finish}
          onCancel={() => setChosen(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.sm, paddingBottom: space.sm, borderTopWidth: 1 },
  actions: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
});
