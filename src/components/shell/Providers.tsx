import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createQueryClient } from '@/hooks/queries/queryClient';
import { i18n } from '@/i18n/i18n';
import { ServicesContext, type Services } from '@/services/services';
import { Surroundings } from './Surroundings';

interface ProvidersProps {
  services: Services;
  children: ReactNode;
}

export function Providers({ services, children }: ProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <Surroundings>{children}</Surroundings>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
