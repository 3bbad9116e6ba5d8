import { useQuery } from '@tanstack/react-query';
import { episodesOf, type Episode } from '@/domain/episodes';
import type { EventLog } from '@/domain/log';
import { useServices } from '@/services/services';
import { logQuery, RECORD_DAYS } from './logQuery';

interface Latest {
  episode?: Episode;
  /** It may have begun before the dates that were read. */
  mayBeCut: boolean;
}

function latestOf({ events, since }: EventLog): Latest {
  const episode = episodesOf(events).at(-1);
  return { episode, mayBeCut: episode?.events[0] === events[0] && since !== null };
}

/** Undefined while it is being read, and for an empty log. */
export function useLatestEpisode(disputeId: string): Episode | undefined {
  const { repository } = useServices();
  const recent = useQuery({
    ...logQuery(repository, disputeId, RECORD_DAYS),
    select: latestOf,
  }).data;
  const isCut = Boolean(recent?.mayBeCut);
  const whole = useQuery({
    ...logQuery(repository, disputeId, isCut ? undefined : RECORD_DAYS),
    select: latestOf,
  }).data;
  return whole?.episode;
}
