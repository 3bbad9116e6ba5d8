import { useCaptureStore } from './capture.store';
import { clearNotes } from './notes.store';
import { useReportStore } from './report.store';

/** Forgets everything that is held in memory, as after Delete all. */
export function resetStores(): void {
  useCaptureStore.setState(useCaptureStore.getInitialState());
  clearNotes();
  useReportStore.setState(useReportStore.getInitialState());
}
