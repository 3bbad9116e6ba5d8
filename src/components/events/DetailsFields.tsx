import type { ReactNode } from 'react';
import { MEMO_LIMIT, type EventDetails } from '@/domain/event';
import { useWording } from '@/hooks/useWording';
import { CountedField } from '../common/CountedField';
import { Toggle } from '../ui/Toggle';
import { TypeChoice } from './TypeChoice';

interface DetailsFieldsProps {
  value: Partial<EventDetails>;
  onChange: (changes: Partial<EventDetails>) => void;
}

export function DetailsFields({ value, onChange }: DetailsFieldsProps): ReactNode {
  const { t } = useWording();
  return (
    <>
      <TypeChoice value={value.type} onChange={(type) => onChange({ type })} />
      <Toggle
        label={t('terms.wokeMe')}
        value={value.wokeMe ?? false}
        onChange={(wokeMe) => onChange({ wokeMe })}
      />
      <CountedField
        multiline
        label={t('details.memo')}
        placeholder={t('details.memoHint')}
        limit={MEMO_LIMIT}
        value={value.memo}
        onChangeText={(memo) => onChange({ memo })}
      />
    </>
  );
}
