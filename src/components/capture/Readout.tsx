import type { ReactNode } from 'react';
import type { NoiseEvent } from '@/domain/event';
import { clockOf } from '@/domain/localTime';
import { useDeleteEvents } from '@/hooks/mutations/useEventWrites';
import { useSettings } from '@/hooks/queries/useSettings';
import { useDisputePrompt } from '@/hooks/useDisputePrompt';
import { useWording } from '@/hooks/useWording';
import { useIsMeasuring } from '@/stores/capture.store';
import { openDraft, useDraftsStore } from '@/stores/drafts.store';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';
import { ElapsedClock } from './ElapsedClock';
import { LevelTrace, LiveLevel } from './LiveLevel';

function Receipt({ event }: { event: NoiseEvent }): ReactNode {
  const { t } = useWording();
  const remove = useDeleteEvents();
  // Undo asks nothing, so it is offered only while all it can cost is one tap.
  const canUndo = event.source === 'manual' && event.updatedAt === event.createdAt;
  return (
    <>
      <Row>
        <Icon name="checkmark-circle" color="green" />
        <LiveText variant="subheading" tabular>
          {t('record.logged', { time: clockOf(event.startedAt) })}
        </LiveText>
      </Row>
      <Row wrap gap="lg">
        {canUndo && (
          <Button
            compact
            variant="ghost"
            icon="arrow-undo-outline"
            title={t('record.undo')}
            onPress={() => remove.mutate([event])}
          />
        )}
        <Button
          compact
          variant="ghost"
          icon="create-outline"
          title={t('record.addDetails')}
          onPress={() => openDraft(event)}
        />
      </Row>
    </>
  );
}

/** What stands above the button: the measurement, the last record, or why there can be neither. */
export function Readout({ isRoomy }: { isRoomy: boolean }): ReactNode {
  const { t } = useWording();
  const isMeasuring = useIsMeasuring();
  const prompt = useDisputePrompt();
  const { activeDisputeId } = useSettings();
  const lastLogged = useDraftsStore((state) => state.lastLogged);
  const clock = <ElapsedClock variant={isRoomy ? 'display' : 'heading'} />;

  if (isMeasuring) {
    return (
      <>
        {clock}
        <LiveLevel variant={isRoomy ? 'display' : 'title'} />
        <LevelTrace />
      </>
    );
  }
  if (prompt) {
    return (
      <Column gap="sm">
        <Text role="heading" variant="subheading" centered>
          {prompt.title}
        </Text>
        <Text variant="note" color="secondary" centered>
          {prompt.help}
        </Text>
        <Button {...prompt.action} />
      </Column>
    );
  }
  if (lastLogged && lastLogged.disputeId === activeDisputeId) return <Receipt event={lastLogged} />;
  return (
    <>
      {clock}
      <Text variant={isRoomy ? 'body' : 'note'} color="secondary" centered>
        {t('record.hint')}
      </Text>
    </>
  );
}
