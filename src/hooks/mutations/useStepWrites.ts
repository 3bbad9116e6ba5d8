import { useQueryClient } from '@tanstack/react-query';
import { withoutRecord, withRecords } from '@/domain/record';
import { compareSteps, type Step } from '@/domain/step';
import { useServices } from '@/services/services';
import { keys, patchCache } from '../queries/queryClient';
import { useWrite, type Write } from './useWrite';

export function useSaveStep(): Write<Step> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useWrite(async (step) => {
    await repository.saveSteps(step.disputeId, [step]);
    patchCache<Step[]>(client, keys.steps(step.disputeId), (steps) =>
      withRecords(steps, [step]).sort(compareSteps),
    );
  });
}

export function useDeleteStep(): Write<Step> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useWrite(async (step) => {
    await repository.deleteStep(step);
    patchCache<Step[]>(client, keys.steps(step.disputeId), (steps) =>
      withoutRecord(steps, step.id),
    );
  });
}
