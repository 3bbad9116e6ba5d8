import type { ReactNode } from 'react';
import { AnnotateSheet } from '@/components/capture/AnnotateSheet';
import { CaptureCard } from '@/components/capture/CaptureCard';
import { DisputeBar } from '@/components/capture/DisputeBar';
import { PlainPage } from '@/components/common/Page';
import { useOpenDraft } from '@/stores/capture.store';

export default function RecordRoute(): ReactNode {
  const draft = useOpenDraft();
  return (
    <>
      <PlainPage>
        <DisputeBar />
        <CaptureCard />
      </PlainPage>
      {draft && <AnnotateSheet key={draft.eventId} draft={draft} />}
    </>
  );
}
