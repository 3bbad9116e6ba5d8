import { useEffect, type ReactNode } from 'react';
import { BedsidePage } from '@/components/bedside/BedsidePage';
import { goBack, showRecord } from '@/lib/navigation';
import { capture, useIsBedside } from '@/stores/capture.store';

/** Lasts exactly as long as the mode, whichever of the two ends first. */
export default function BedsideRoute(): ReactNode {
  const isOn = useIsBedside();
  useEffect(() => (isOn ? capture.endBedside : goBack()), [isOn]);
  // Apart, since a half-filled form underneath may refuse the way to Record.
  useEffect(() => showRecord, []);
  return isOn && <BedsidePage />;
}
