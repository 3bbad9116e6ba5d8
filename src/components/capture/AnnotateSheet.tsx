import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { isStuck } from '@/capture/drafts';
import type { Draft } from '@/capture/state';
import { detailsSchema, type EventDetails, type NoiseEvent } from '@/domain/event';
import { clockOf } from '@/domain/localTime';
import { useEvent } from '@/hooks/queries/useEvent';
import { useWording } from '@/hooks/useWording';
import { capture, useCaptureStore } from '@/stores/capture.store';
import { DiscardDialog } from '../common/Confirm';
import { ErrorBanner } from '../common/ErrorBanner';
import { DetailsFields } from '../events/DetailsFields';
import { readingText } from '../events/readingText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { TitleAndDetail } from '../ui/ListItem';
import { Sheet } from '../ui/Sheet';
import { KeepMeasuringButton } from './KeepMeasuringButton';

function DetailsSheet({ draft, event }: { draft: Draft; event: NoiseEvent }): ReactNode {
  const words = useWording();
  const { t } = words;
  const [isAsking, setAsking] = useState(false);
  const isAtLimit = useCaptureStore(
    ({ notice }) => notice?.kind === 'limit' && notice.eventId === event.id,
  );
  const stored = { type: event.type, wokeMe: event.wokeMe ?? false, memo: event.memo ?? '' };
  const { control, handleSubmit, setValues } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { ...stored, ...draft.entered },
  });
  const values = useWatch({ control });

  // The machine gets each change, so that a screen lock or a crash loses none.
  const change = (changes: Partial<EventDetails>): void => {
    setValues(changes);
    const { memo, ...others } = changes;
    capture.enter(event.id, typeof memo === 'string' ? { memo } : others);
  };
  const isUnsaved = draft.status === 'unsaved';
  const hasChanges =
    values.type !== stored.type ||
    values.wokeMe !== stored.wokeMe ||
    values.memo?.trim() !== stored.memo;
  const discard = (): void => {
    capture.enter(event.id, stored);
    capture.discardDraft(event.id);
  };
  const leave = (): void =>
    isUnsaved || hasChanges ? setAsking(true) : capture.discardDraft(event.id);
  const hasFailed = isStuck(draft);

  return (
    <Sheet
      title={t(hasFailed ? 'sheet.failed' : isAtLimit ? 'sheet.limit' : 'sheet.saved')}
      onDismiss={capture.flushDrafts}
      above={
        isAsking && (
          <DiscardDialog
            {...(isUnsaved && {
              title: t('sheet.discardEvent'),
              help: t('sheet.discardEventHelp'),
            })}
            onKeep={() => setAsking(false)}
            onDiscard={discard}
          />
        )
      }
      actions={[
        hasFailed
          ? { title: t('action.discard'), variant: 'danger', onPress: leave }
          : { title: t('sheet.skip'), variant: 'secondary', onPress: leave },
        {
          title: t(hasFailed ? 'action.retry' : 'action.save'),
          onPress: handleSubmit(() => capture.saveDraft(event.id)),
        },
      ]}
    >
      <Row>
        <TitleAndDetail
          title={`${clockOf(event.startedAt)} · ${words.length(event)}`}
          detail={readingText(event, words)}
        />
      </Row>
      <ErrorBanner error={draft.error} />
      {hasFailed && (
        <Button title={t('sheet.later')} variant="secondary" onPress={capture.flushDrafts} />
      )}
      {isAtLimit && <KeepMeasuringButton />}
      <DetailsFields value={values} onChange={change} />
    </Sheet>
  );
}

/** Type and memo for the event just logged. It also holds an event whose save failed. */
export function AnnotateSheet({ draft }: { draft: Draft }): ReactNode {
  const stored = useEvent(draft.disputeId, draft.eventId);
  const event = draft.status === 'saved' ? stored : draft.event;
  return event && <DetailsSheet draft={draft} event={event} />;
}
