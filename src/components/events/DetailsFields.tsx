import type { ReactNode } from 'react';
import { MEMO_LIMIT, ROOMS, type EventDetails } from '@/domain/event';
import { useWording } from '@/hooks/useWording';
import { CountedField } from '../common/CountedField';
import { Choice } from '../ui/Choice';
import { Toggle } from '../ui/Toggle';
import { TypeChoice } from './TypeChoice';

interface DetailsFieldsProps {
  value: Partial<EventDetails>;
  onChange: (changes: Partial<EventDetails>) => void;
  withRoom?: boolean;
}

export function DetailsFields({ value, onChange, withRoom }: DetailsFieldsProps): ReactNode {
  const words = useWording();
  const { t } = words;
  return (
    <>
      <TypeChoice value={value.type} onChange={(type) => onChange({ type })} />
      {withRoom && (
        <Choice
          label={t('details.room')}
          options={ROOMS}
          labelOf={words.room}
          value={value.room}
          onChange={(room) => onChange({ room: room === value.room ? null : room })}
        />
      )}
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
