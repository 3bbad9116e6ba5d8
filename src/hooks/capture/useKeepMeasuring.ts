import { useCapture } from './useCapture';
import { useDraftSaving } from './useDraftSaving';

/** After the auto-stop: saves what the sheet holds, and starts the next event. */
export function useKeepMeasuring(): () => void {
  const { start } = useCapture();
  const { flushDrafts } = useDraftSaving();
  return () => {
    flushDrafts();
    start();
  };
}
