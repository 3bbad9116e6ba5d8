import { useState, type ReactNode } from 'react';
import { AnnotateSheet } from '@/components/capture/AnnotateSheet';
import { CaptureCard } from '@/components/capture/CaptureCard';
import { DisputeBar } from '@/components/capture/DisputeBar';
import { RecordEpisodeSheet } from '@/components/capture/RecordEpisodeSheet';
import { PlainPage } from '@/components/common/Page';
import type { NoiseEvent } from '@/domain/event';
import { useOpenDraft } from '@/stores/capture.store';

export default function RecordRoute(): ReactNode {
  const draft = useOpenDraft();
  const [detailed, setDetailed] = useState<NoiseEvent>();
  return (
    <>
      <PlainPage>
        <DisputeBar />
        <CaptureCard onOpenEpisode={setDetailed} />
      </PlainPage>
      {draft && <AnnotateSheet key={draft.eventId} draft={draft} />}
      {detailed && <RecordEpisodeSheet event={detailed} onClose={() => setDetailed(undefined)} />}
    </>
  );
}
