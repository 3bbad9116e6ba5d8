import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Dispute } from '@/domain/dispute';
import { timingBoundsOf } from '@/domain/timingRules';
import { useAddNotes } from '@/hooks/notes/useAddNotes';
import { useNotesReading } from '@/hooks/notes/useNotesReading';
import { useLastKnown } from '@/hooks/useLastKnown';
import { useWording } from '@/hooks/useWording';
import { withPassage } from '@/notes/lines';
import type { Passage, UnreadLine } from '@/notes/note';
import { tickedNotes } from '@/notes/review';
import { useNotesStore } from '@/stores/notes.store';
import { FixedPage } from '../common/Page';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { ReviewHeader } from './ReviewHeader';
import { ReviewList } from './ReviewList';
import { RewriteSheet } from './RewriteSheet';

/** Each pasted line as the event that it would become. */
export function Review({ dispute }: { dispute: Dispute }): ReactNode {
  const { t } = useWording();
  const { text, answers, decisions, reading: latest } = useNotesStore();
  // The draft is cleared while this screen slides away.
  const reading = useLastKnown(latest);
  const { read, ...job } = useNotesReading(dispute);
  const { add, isAdding } = useAddNotes(dispute);
  const [rewritten, setRewritten] = useState<UnreadLine>();
  const [isConfirming, setConfirming] = useState(false);
  if (!reading) return <Redirect href="/events/paste" />;

  const { earliestDate } = timingBoundsOf(dispute);
  const { ready, open } = tickedNotes(reading.notes, decisions);
  const unanswered = open.length + reading.waiting;
  const title = t('notes.add', { count: ready.length });
  const addReady = (): void => {
    setConfirming(false);
    add(ready);
  };
  const rewrite = (passage: Passage): void => {
    setRewritten(undefined);
    read({ text: withPassage(text, passage) });
  };

  return (
    <FixedPage
      actions={[
        {
          title,
          disabled: ready.length === 0 || isAdding || job.progress !== null,
          onPress: unanswered > 0 ? () => setConfirming(true) : addReady,
        },
      ]}
    >
      <ReviewList
        reading={reading}
        earliest={earliestDate}
        onRewrite={job.progress === null ? setRewritten : undefined}
        header={
          <ReviewHeader
            {...job}
            reading={reading}
            answers={answers}
            ready={ready.length}
            unanswered={unanswered}
            onAnswer={(answer) => read({ answers: { ...answers, ...answer } })}
          />
        }
      />
      {rewritten && (
        <RewriteSheet
          unread={rewritten}
          earliest={earliestDate}
          onDone={rewrite}
          onClose={() => setRewritten(undefined)}
        />
      )}
      {isConfirming && (
        <Dialog
          title={t('notes.leaveOut', { count: unanswered })}
          onDismiss={() => setConfirming(false)}
          actions={[
            {
              title: t('notes.answerFirst'),
              variant: 'secondary',
              onPress: () => setConfirming(false),
            },
            { title, onPress: addReady },
          ]}
        >
          <Text color="secondary">{t('notes.leaveOutHelp')}</Text>
        </Dialog>
      )}
    </FixedPage>
  );
}
