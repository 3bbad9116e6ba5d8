import { createContext, use } from 'react';
import type { DateInput } from '@/device/datePicking';
import type { Files } from '@/device/files';
import type { Meter } from '@/device/meter';
import type { PageView } from '@/device/pageView';
import type { Printer } from '@/device/printer';
import type {
  Clipboard,
  Haptics,
  KeepAwake,
  Links,
  Network,
  Sharing,
  Shortcuts,
  SystemTheme,
} from '@/device/system';
import type { Repository } from '@/storage/repository';

/** Everything outside JavaScript. An entry builds these and hands them to `Root`. */
export interface Services {
  repository: Repository;
  meter: Meter;
  printer: Printer;
  sharing: Sharing;
  files: Files;
  clipboard: Clipboard;
  links: Links;
  network: Network;
  haptics: Haptics;
  systemTheme: SystemTheme;
  keepAwake: KeepAwake;
  shortcuts: Shortcuts;
  DateInput: DateInput;
  PageView: PageView;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs <Providers> above it.');
  return services;
}
