import type { ReactNode } from 'react';
import { isStuck } from '@/capture/drafts';
import type { CaptureState } from '@/capture/state';
import { clockOf } from '@/domain/localTime';
import { useWording } from '@/hooks/useWording';
import { approx } from '@/i18n/wording';
import { useCaptureStore } from '@/stores/capture.store';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';

/** The last noise, and the count so far. */
export function BedsideStatus(): ReactNode {
  const { t } = useWording();
  const receipts = useCaptureStore((state) => state.receipts);
  const notice = useCaptureStore((state) => state.notice);
  const last = receipts.at(-1)?.event;
  return (
    <>
      {notice?.kind === 'undone' && (
        <LiveText variant="note" centered>
          {t('record.undone', { time: clockOf(notice.event.startedAt) })}
        </LiveText>
      )}
      {last && (
        <LiveText key={last.id} variant="subheading" tabular centered>
          {t(last.peakDb === null ? 'bedside.loggedNoLevel' : 'bedside.logged', {
            time: clockOf(last.startedAt),
            level: approx(last.peakDb),
          })}
        </LiveText>
      )}
      <Text color="secondary" tabular centered>
        {t('bedside.count', { events: t('terms.events', { count: receipts.length }) })}
      </Text>
      <Text variant="caption" color="secondary" centered>
        {t('bedside.again')}
      </Text>
    </>
  );
}

function microphoneTrouble({ measurement }: CaptureState): 'denied' | 'lost' | null {
  const status = measurement.status === 'bedside' && measurement.microphone.status;
  if (status === 'failed' || status === 'reopening' || status === 'silent') return 'lost';
  return status === 'denied' ? status : null;
}

export function BedsideTrouble(): ReactNode {
  const { t } = useWording();
  const trouble = useCaptureStore(microphoneTrouble);
  const unsaved = useCaptureStore(({ drafts }) => drafts.filter(isStuck).length);
  const lines = [
    trouble && t(`bedside.${trouble}`),
    unsaved > 0 && `${t('sheet.failed')}. ${t('record.unsaved', { count: unsaved })}`,
  ].filter(Boolean);
  return (
    lines.length > 0 && (
      <LiveText variant="label" color="red" centered>
        {lines.join('\n')}
      </LiveText>
    )
  );
}
