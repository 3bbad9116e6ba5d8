import { useRef, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { useSaveSettings } from '@/hooks/mutations/useSettingsWrites';
import { useSettings } from '@/hooks/queries/useSettings';
import { useWording } from '@/hooks/useWording';
import { isTooLong, SENDER_LIMITS, type SenderField } from '@/report/sender';
import { setTyped, useReportStore } from '@/stores/report.store';
import { CountedField } from '../common/CountedField';

interface SenderInputProps extends Pick<TextInputProps, 'placeholder' | 'autoComplete'> {
  field: SenderField;
}

/** A field that is remembered as it is typed. */
export function SenderInput({ field, ...input }: SenderInputProps): ReactNode {
  const { t } = useWording();
  const stored = useSettings()[field];
  const typed = useReportStore((state) => state.typed[field]);
  const save = useSaveSettings();
  const beforeTyping = useRef(stored);

  const type = (text: string): void => {
    setTyped(field, text);
    // Left alone, what stayed stored of a text that is too long would be its start.
    save.mutate({ [field]: isTooLong(field, text) ? beforeTyping.current : text });
  };
  const leave = (): void => {
    if (save.isSuccess && !isTooLong(field, typed ?? '')) setTyped(field);
  };

  return (
    <CountedField
      {...input}
      label={t(`report.sender.${field}`)}
      limit={SENDER_LIMITS[field]}
      value={typed ?? stored}
      onChangeText={type}
      onFocus={() => void (beforeTyping.current = stored)}
      onBlur={leave}
    />
  );
}
