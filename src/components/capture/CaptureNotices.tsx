import type { ReactNode } from 'react';
import { isStuck } from '@/capture/drafts';
import { useActiveDispute, useDisputes } from '@/hooks/queries/useDisputes';
import { useWording } from '@/hooks/useWording';
import { capture, useCaptureStore } from '@/stores/capture.store';
import { RestoreNotice } from '../backup/RestoreNotice';
import { UnreadableBanner } from '../common/ReadFailure';
import { Banner } from '../ui/Banner';
import { MicrophoneNotice } from './MicrophoneNotice';

/** Drafts that were put aside: not saved yet, or with a memo that is too long. */
function DraftNotice(): ReactNode {
  const { t } = useWording();
  const aside = useCaptureStore(({ drafts }) => drafts).filter(({ isOpen }) => !isOpen);
  const stuck = aside.filter(isStuck);
  const draft = stuck.at(0) ?? aside.find(({ writeId }) => writeId === null);
  if (!draft) return null;

  const review = {
    title: t('record.review'),
    onPress: () => capture.openDraft(draft.disputeId, draft.eventId),
  };
  if (stuck.length === 0) return <Banner text={t('record.memoTooLong')} actions={[review]} />;
  return (
    <Banner
      tone="red"
      title={t('sheet.failed')}
      text={t('record.unsaved', { count: stuck.length })}
      actions={[review, { title: t('action.retry'), onPress: capture.flushDrafts }]}
    />
  );
}

export function CaptureNotices(): ReactNode {
  const { unreadable } = useDisputes();
  const isOpen = useActiveDispute()?.status === 'active';
  return (
    <>
      <DraftNotice />
      <UnreadableBanner count={unreadable} of="unreadableDisputes" />
      <RestoreNotice />
      {isOpen && <MicrophoneNotice />}
    </>
  );
}
