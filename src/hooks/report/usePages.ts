import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { logError } from '@/lib/logError';
import type { Report } from '@/report/model';
import { layOut } from '@/report/pdf/document';
import type { Part } from '@/report/pdf/paginate';

/** The report's pages, laid out once it has stood still for `delayMs`. Undefined until then. */
export function usePages(report: Report | undefined, delayMs: number = 0): Part[] | undefined {
  const [laidOut, setLaidOut] = useState<{ report: Report; parts: Part[] }>();
  const isFocused = useIsFocused();
  const isCurrent = laidOut?.report === report;
  useEffect(() => {
    if (!report || !isFocused || isCurrent) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      layOut(report, { signal: controller.signal }).then(
        (parts) => setLaidOut({ report, parts }),
        (error: unknown) => logError('laying out pages', error),
      );
    }, delayMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [report, isFocused, isCurrent, delayMs]);
  return isCurrent ? laidOut?.parts : undefined;
}
