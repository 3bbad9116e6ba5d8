import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { createQueryClient } from '@/hooks/queries/queryClient';
import { ServicesContext, type Services } from '@/services/services';
import { InputProvider } from './InputProvider';
import { PreferencesProvider } from './PreferencesProvider';

interface ProvidersProps {
  services: Services;
  children: ReactNode;
}

export function Providers({ services, children }: ProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <PreferencesProvider>
          <InputProvider>{children}</InputProvider>
        </PreferencesProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
