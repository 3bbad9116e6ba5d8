import type { ReactNode } from 'react';
import { useCaptureTarget } from '@/hooks/capture/useCaptureTarget';
import { useWording } from '@/hooks/useWording';
import { capture } from '@/stores/capture.store';
import { Button, type ButtonProps } from '../ui/Button';

export function KeepMeasuringButton(look: Pick<ButtonProps, 'compact' | 'variant'>): ReactNode {
  const { t } = useWording();
  const target = useCaptureTarget();
  return (
    target && (
      <Button
        {...look}
        title={t('sheet.keepMeasuring')}
        icon="mic"
        onPress={() => capture.keepMeasuring(target)}
      />
    )
  );
}
