import { useState, type ReactNode } from 'react';
import { clockOf } from '@/domain/localTime';
import { useDraftSaving } from '@/hooks/capture/useDraftSaving';
import { useKeepMeasuring } from '@/hooks/capture/useKeepMeasuring';
import { useWording } from '@/hooks/useWording';
import { closeDraft, outcomeOf, putDraft, useOpenDraft, type Draft } from '@/stores/drafts.store';
import { DiscardDialog } from '../common/Confirm';
import { ErrorBanner } from '../common/ErrorBanner';
import { DetailsFields } from '../events/DetailsFields';
import { readingText } from '../events/readingText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { TitleAndDetail } from '../ui/ListItem';
import { Sheet } from '../ui/Sheet';

function DraftSheet({ draft }: { draft: Draft }): ReactNode {
  const words = useWording();
  const { t } = words;
  const keepMeasuring = useKeepMeasuring();
  const { save, flushDrafts, isSaving } = useDraftSaving();
  const [isAsking, setAsking] = useState(false);
  const { event, changes, isStored, error } = draft;
  const outcome = outcomeOf(draft);

  const discard = (): void => closeDraft(event.id);
  const leave = (): void => (!isStored || changes.memo?.trim() ? setAsking(true) : discard());

  return (
    <Sheet
      title={t(`sheet.${outcome}`)}
      onDismiss={flushDrafts}
      above={
        isAsking && (
          <DiscardDialog
            {...(!isStored && {
              title: t('sheet.discardEvent'),
              help: t('sheet.discardEventHelp'),
            })}
            onKeep={() => setAsking(false)}
            onDiscard={discard}
          />
        )
      }
      actions={[
        error
          ? { title: t('action.discard'), variant: 'danger', onPress: leave }
          : { title: t('sheet.skip'), variant: 'secondary', onPress: leave },
        {
          title: t(error ? 'action.retry' : 'action.save'),
          disabled: isSaving,
          onPress: () => save(draft),
        },
      ]}
    >
      <Row>
        <TitleAndDetail
          title={`${clockOf(event.startedAt)} · ${words.duration(event.durationSec)}`}
          detail={readingText(event, words)}
        />
      </Row>
      <ErrorBanner error={error} />
      {outcome === 'limit' && (
        <Button title={t('sheet.keepMeasuring')} icon="mic" onPress={keepMeasuring} />
      )}
      <DetailsFields
        value={{ ...event, ...changes }}
        onChange={(more) => putDraft({ ...draft, changes: { ...changes, ...more } })}
      />
    </Sheet>
  );
}

/** Type and memo for the event just logged. It also holds an event whose save failed. */
export function AnnotateSheet(): ReactNode {
  const draft = useOpenDraft();
  return draft && <DraftSheet key={draft.event.id} draft={draft} />;
}
