import type { ReactNode } from 'react';
import { AnnotateSheet } from '@/components/capture/AnnotateSheet';
import { CaptureCard } from '@/components/capture/CaptureCard';
import { CaptureNotices } from '@/components/capture/CaptureNotices';
import { DisputeBar } from '@/components/capture/DisputeBar';
import { Page } from '@/components/common/Page';

export default function RecordRoute(): ReactNode {
  return (
    <>
      <Page inTab>
        <DisputeBar />
        <CaptureNotices />
        <CaptureCard />
      </Page>
      <AnnotateSheet />
    </>
  );
}
