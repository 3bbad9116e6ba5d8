import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CaptureState, Notice, Receipt } from '@/capture/state';
import type { NoiseEvent } from '@/domain/event';
import { clockOf, toTimestamp } from '@/domain/localTime';
import { useEpisode } from '@/hooks/queries/useEpisode';
import { useThisHour } from '@/hooks/useToday';
import { useWording } from '@/hooks/useWording';
import type { Wording } from '@/i18n/wording';
import { capture, useCaptureStore, useOpenDraft } from '@/stores/capture.store';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';
import { useIsTallScreen } from '../ui/useIsTallScreen';
import { KeepMeasuringButton } from './KeepMeasuringButton';
import { latestEpisodeText } from './latestEpisodeText';

/** The last event logged to the dispute, once the store has it. */
function storedReceipt({ receipts, drafts }: CaptureState, disputeId: string): Receipt | undefined {
  const isStored = (id: string): boolean =>
    !drafts.some(({ eventId, status }) => eventId === id && status !== 'saved');
  return receipts.findLast(({ event }) => event.disputeId === disputeId && isStored(event.id));
}

function noticeText(notice: Notice, { t }: Wording): string {
  if (notice.kind === 'limit') return t('record.limitReached');
  if (notice.kind === 'undone')
    return t('record.undone', { time: clockOf(notice.event.startedAt) });
  return t(`bedside.ended.${notice.reason}`, { time: clockOf(toTimestamp(notice.sinceMs)) });
}

export interface OpensEpisode {
  /** Opens the details of that event's episode. */
  onOpenEpisode: (event?: NoiseEvent) => void;
}

/** What has just happened, and the latest episode. */
export function IdleReadout({
  disputeId,
  onOpenEpisode,
}: OpensEpisode & { disputeId: string }): ReactNode {
  const words = useWording();
  const { t } = words;
  const isTall = useIsTallScreen();
  const now = useThisHour();
  const episode = useEpisode(disputeId);
  const receipt = useCaptureStore((state) => storedReceipt(state, disputeId));
  const notice = useCaptureStore(({ notice: last }) =>
    last?.kind === 'limit' && last.disputeId !== disputeId ? null : last,
  );

  // The sheet says all this itself.
  if (useOpenDraft()) return null;

  const isAlone = episode?.events.length === 1;
  const lacksDetails = receipt || episode?.events.some(({ type }) => type === null);
  const addDetails = (): void =>
    receipt && isAlone
      ? capture.openDraft(disputeId, receipt.event.id)
      : onOpenEpisode(episode?.events[0]);

  return (
    <>
      {notice && (
        <LiveText variant="note" color="secondary" centered>
          {noticeText(notice, words)}
        </LiveText>
      )}
      {receipt && (
        <Row>
          <Icon name="checkmark-circle" color="green" />
          <LiveText key={receipt.event.id} variant="subheading" tabular>
            {t('record.logged', { time: clockOf(receipt.event.startedAt) })}
          </LiveText>
        </Row>
      )}
      {episode && !(receipt && isAlone) && (
        <Text variant={receipt ? 'note' : isTall ? 'strong' : 'label'} tabular centered>
          {latestEpisodeText(episode, now, words)}
        </Text>
      )}
      {!receipt && !notice && (isTall || !episode) && (
        <Text variant="note" color="secondary" centered>
          {t('record.hint')}
        </Text>
      )}
      <Row wrap style={styles.actions}>
        {receipt && receipt.undo !== 'none' && (
          <Button
            compact
            variant="ghost"
            icon="arrow-undo-outline"
            title={t('record.undo')}
            onPress={() => capture.undo(receipt.event.id)}
          />
        )}
        {notice?.kind === 'limit' && <KeepMeasuringButton compact />}
        {lacksDetails && (
          <Button
            compact
            variant="ghost"
            icon="create-outline"
            title={t('record.addDetails')}
            onPress={addDetails}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'center' } });
