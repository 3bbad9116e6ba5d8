import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { bestEffort } from '@/lib/bestEffort';
import type { Report } from '@/report/model';
import { layOut, pageCount } from '@/report/pdf/document';

/** Pages are counted only once the person pauses. */
const COUNT_DELAY_MS = 250;

interface PageCount {
  pages: number;
  parts: number;
}

/** Undefined while the pages are being laid out. */
export function usePageCount(report: Report): PageCount | undefined {
  const [counted, setCounted] = useState<PageCount & { report: Report }>();
  const isFocused = useIsFocused();
  const isCounted = counted?.report === report;
  useEffect(() => {
    if (!isFocused || isCounted) return undefined;
    const controller = new AbortController();
    const count = async (): Promise<void> => {
      const parts = await layOut(report, { signal: controller.signal });
      setCounted({ report, pages: pageCount(parts), parts: parts.length });
    };
    const timer = setTimeout(() => bestEffort(count()), COUNT_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [report, isFocused, isCounted]);
  return isCounted ? counted : undefined;
}
