import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { hideFailureToast, useToast } from '../useToast';

export type Write<T> = UseMutationResult<void, Error, T>;

/** A write whose failure always shows a toast that names the cause. */
export function useWrite<T = void>(mutationFn: (input: T) => Promise<void>): Write<T> {
  const toast = useToast();
  return useMutation({
    mutationFn,
    onSuccess: hideFailureToast,
    onError: (error) => toast.failure(error),
  });
}
