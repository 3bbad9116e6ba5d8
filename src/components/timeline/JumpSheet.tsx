import { useState, type ReactNode } from 'react';
import type { DateKey } from '@/domain/localTime';
import { useToday } from '@/hooks/useToday';
import { useWording } from '@/hooks/useWording';
import { DateField } from '../common/DateField';
import { Field } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

interface JumpSheetProps {
  /** False while older dates are still being read. */
  isReady: boolean;
  onJump: (date: DateKey) => void;
  onClose: () => void;
}

export function JumpSheet({ isReady, onJump, onClose }: JumpSheetProps): ReactNode {
  const { t } = useWording();
  const today = useToday();
  const [date, setDate] = useState(today);
  const jump = (): void => {
    onJump(date);
    onClose();
  };
  return (
    <Sheet
      title={t('timeline.jump')}
      onDismiss={onClose}
      actions={[
        { title: t('action.cancel'), variant: 'secondary', onPress: onClose },
        { title: t('timeline.go'), disabled: !isReady, onPress: jump },
      ]}
    >
      <Field help={t('timeline.jumpHelp')}>
        <DateField label={t('event.date')} latest={today} value={date} onChange={setDate} />
      </Field>
    </Sheet>
  );
}
