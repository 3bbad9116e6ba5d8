import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { runCapture } from '@/capture/controller';
import { useServices } from '@/services/services';
import { dispatch, useCaptureStore } from '@/stores/capture.store';
import { deleteEvents, saveEvents } from '../mutations/eventWrites';
import { findEvent } from '../queries/useEvent';
import { useSetMicrophoneAccess } from '../queries/useMicrophoneAccess';
import { useOnAppState } from '../useOnAppState';
import { hideFailureToast, useToast } from '../useToast';

/** Runs the capture machine on this app's devices and store. */
export function useCaptureController(): void {
  const services = useServices();
  const client = useQueryClient();
  const onFailure = useEffectEvent(useToast().failure);
  const onAccess = useEffectEvent(useSetMicrophoneAccess());

  useEffect(() => {
    const { repository } = services;
    return runCapture({
      ...services,
      getState: useCaptureStore.getState,
      subscribe: useCaptureStore.subscribe,
      dispatch,
      findEvent: (disputeId, eventId) => findEvent(client, repository, disputeId, eventId),
      saveEvent: (event) => saveEvents(client, repository, [event]).then(hideFailureToast),
      deleteEvent: (event) => deleteEvents(client, repository, [event]),
      onAccess: (access) => onAccess(access),
      showFailure: (error) => onFailure(error),
    });
  }, [services, client]);
  useOnAppState('background', () => dispatch({ type: 'left' }));
  useOnAppState('active', () => dispatch({ type: 'returned' }));
}
