import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { NoiseEvent, NoiseType } from '@/domain/event';
import { revised } from '@/domain/record';
import { useSaveEvents } from '@/hooks/mutations/useEventWrites';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';
import { ErrorBanner } from '../common/ErrorBanner';
import { TypeChoice } from '../events/TypeChoice';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface SelectionBarProps {
  selected: readonly NoiseEvent[];
  onSelectAll: () => void;
  onDone: () => void;
}

/** Gives the selected events one type. */
export function SelectionBar({ selected, onSelectAll, onDone }: SelectionBarProps): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const save = useSaveEvents();
  const [isChoosing, setChoosing] = useState(false);
  const [type, setType] = useState<NoiseType | null>(null);
  const count = selected.length;
  const replaced = selected.filter((event) => event.type !== null && event.type !== type).length;
  const close = (): void => setChoosing(false);
  const apply = (): void =>
    save.mutate(
      selected.map((event) => revised(event, { type })),
      { onSuccess: onDone },
    );

  return (
    <Row wrap gap="xs" style={[styles.bar, { backgroundColor: colors.accentTint }]}>
      <IconButton icon="close" label={t('timeline.stopSelecting')} onPress={onDone} />
      <Text variant="label" aria-live="polite" style={styles.count}>
        {t('timeline.selected', { count })}
      </Text>
      <Button compact variant="ghost" title={t('timeline.selectAll')} onPress={onSelectAll} />
      <Button
        compact
        title={t('timeline.setType')}
        disabled={count === 0}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet
          title={t('timeline.typeFor', { count })}
          onDismiss={close}
          actions={[
            { title: t('action.cancel'), variant: 'secondary', onPress: close },
            { title: t('action.save'), disabled: !type || save.isPending, onPress: apply },
          ]}
        >
          <TypeChoice value={type} onChange={setType} />
          {replaced > 0 && <Banner text={t('timeline.replacesType', { count: replaced })} />}
          <ErrorBanner error={save.error} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'flex-end', padding: space.xs, paddingRight: space.md },
  count: { flexGrow: 1 },
});
