import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Providers } from '@/components/shell/Providers';
import type { Services } from '@/services/services';

// Named here, so that the routes are found from either entry's project root.
const routes = require.context('../app');

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <Providers services={services}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
