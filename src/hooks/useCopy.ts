import { withErrorCode } from '@/domain/appError';
import { useServices } from '@/services/services';
import { useToast } from './useToast';

/** Copies text, then says so, or says that it failed. */
export function useCopy(): (text: string, confirmation: string) => void {
  const { clipboard } = useServices();
  const toast = useToast();
  return (text, confirmation) => {
    withErrorCode('copyFailed', () => clipboard.copy(text)).then(
      () => toast.success(confirmation),
      toast.failure,
    );
  };
}
