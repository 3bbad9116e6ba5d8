import type { ReactNode } from 'react';
import type { NoiseEvent } from '@/domain/event';
import { useEpisode } from '@/hooks/queries/useEpisode';
import { useIsMeasuring, useOpenDraft } from '@/stores/capture.store';
import { EpisodeSheet } from '../timeline/EpisodeSheet';

interface RecordEpisodeSheetProps {
  /** Any event of the episode. */
  event: NoiseEvent;
  onClose: () => void;
}

/** An episode's sheet on Record. It steps aside for a quick action, and keeps what was typed. */
export function RecordEpisodeSheet({ event, onClose }: RecordEpisodeSheetProps): ReactNode {
  const episode = useEpisode(event.disputeId, event.id);
  const isMeasuring = useIsMeasuring();
  const isHidden = Boolean(useOpenDraft()) || isMeasuring;
  return episode && <EpisodeSheet episode={episode} isHidden={isHidden} onClose={onClose} />;
}
