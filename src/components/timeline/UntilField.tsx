import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  brokenContinuationRule,
  continuationTiming,
  MAX_CONTINUATION_HOURS,
} from '@/domain/episodeDetails';
import { episodeEnd, type Episode } from '@/domain/episodes';
import { clockOf } from '@/domain/localTime';
import { useWording } from '@/hooks/useWording';
import { DateField } from '../common/DateField';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';

interface UntilFieldProps {
  episode: Episode;
  /** `HH:mm`, or null while it is only a button. */
  value: string | null;
  isRefused: boolean;
  onChange: (until: string | null) => void;
}

/** When the noise really stopped, and what that will add. */
export function UntilField({ episode, value, isRefused, onChange }: UntilFieldProps): ReactNode {
  const { t, duration } = useWording();
  const label = t('timeline.episode.until');
  const from = clockOf(episodeEnd(episode));
  if (value === null) {
    return (
      <Button
        title={label}
        variant="secondary"
        icon="time-outline"
        onPress={() => onChange(from)}
      />
    );
  }

  const timing = continuationTiming(episode, value);
  const note = t(`timeline.episode.${brokenContinuationRule(timing) ?? 'untilHelp'}`, {
    from,
    length: duration(timing.durationSec),
    hours: MAX_CONTINUATION_HOURS,
  });
  return (
    <Field help={note} error={isRefused ? note : undefined}>
      <Row style={styles.row}>
        <DateField
          fill
          mode="time"
          label={label}
          isInvalid={isRefused}
          value={value}
          onChange={onChange}
        />
        <IconButton
          icon="close"
          label={t('timeline.episode.removeUntil')}
          onPress={() => onChange(null)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
