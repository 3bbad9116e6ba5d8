import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { episodesOf, type Episode } from '@/domain/episodes';
import type { EventLog } from '@/domain/log';
import { useServices } from '@/services/services';
import { logQuery, RECORD_DAYS } from './logQuery';

interface Found {
  episode?: Episode;
  /** It may have begun before the dates that were read. */
  mayBeCut: boolean;
}

function findIn({ events, since }: EventLog, eventId?: string): Found {
  const episode = episodesOf(events).findLast(
    (each) => !eventId || each.events.some(({ id }) => id === eventId),
  );
  return { episode, mayBeCut: episode?.events[0] === events[0] && since !== null };
}

/** The episode of a recent event, or with none named, the latest. Undefined while it is being read. */
export function useEpisode(disputeId: string, eventId?: string): Episode | undefined {
  const { repository } = useServices();
  const select = useCallback((log: EventLog) => findIn(log, eventId), [eventId]);
  const recent = useQuery({ ...logQuery(repository, disputeId, RECORD_DAYS), select }).data;
  const days = recent?.mayBeCut ? undefined : RECORD_DAYS;
  return useQuery({ ...logQuery(repository, disputeId, days), select }).data?.episode;
}
