import type { ReactNode } from 'react';
import { useOnAppState } from '@/hooks/useOnAppState';
import { useWording } from '@/hooks/useWording';
import { Sheet } from '../ui/Sheet';
import { DisputePicker } from './DisputePicker';

export function DisputeSwitcher({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWording();
  useOnAppState('background', onClose);
  return (
    <Sheet
      title={t('dispute.switch')}
      onDismiss={onClose}
      actions={[{ title: t('action.close'), variant: 'ghost', onPress: onClose }]}
    >
      <DisputePicker onDone={onClose} />
    </Sheet>
  );
}
