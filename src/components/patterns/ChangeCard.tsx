import { memo, useState, type ReactNode } from 'react';
import { changeAround, MIN_COMPARED_DAYS } from '@/domain/change';
import { usePeriod } from '@/hooks/usePeriod';
import { useWording } from '@/hooks/useWording';
import { rateText } from '@/i18n/wording';
import type { RecordsProps } from '../common/WithRecords';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { TitleAndDetail } from '../ui/ListItem';
import { Text } from '../ui/Text';
import { LabelledBar } from './ChartParts';

const FIRST_SHOWN = 3;

/** Covers the whole dispute, whatever the period: a step that worked leaves few recent events. */
export const ChangeCard = memo(function ChangeCard({ records }: RecordsProps): ReactNode {
  const { t, date, terms } = useWording();
  const { period, isLoaded } = usePeriod({ kind: 'all' }, records);
  const [showsAll, setShowsAll] = useState(false);
  if (!isLoaded || records.steps.length === 0) return null;

  const changes = [...records.steps].reverse().flatMap((step) => {
    const change = changeAround(step.date, records.log.events, period);
    return change ? { step, change } : [];
  });
  const shown = showsAll ? changes : changes.slice(0, FIRST_SHOWN);

  return (
    <Card title={t('patterns.change.title')}>
      <Text variant="note" color="secondary">
        {changes.length > 0
          ? t('patterns.change.help')
          : t('patterns.change.tooSoon', { count: MIN_COMPARED_DAYS })}
      </Text>
      {shown.map(({ step, change }) => {
        const most = Math.max(change.before.eventsPerDay, change.after.eventsPerDay);
        return (
          <Column key={step.id} gap="sm">
            <Row>
              <TitleAndDetail title={terms.step[step.kind]} detail={date(step.date)} />
            </Row>
            {(['before', 'after'] as const).map((side) => (
              <LabelledBar
                key={side}
                label={t(`patterns.change.${side}`, { count: change[side].days })}
                value={t('patterns.change.rate', { rate: rateText(change[side].eventsPerDay) })}
                fraction={most && change[side].eventsPerDay / most}
              />
            ))}
          </Column>
        );
      })}
      {shown.length < changes.length && (
        <Button
          variant="ghost"
          title={t('patterns.change.showAll')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
});
