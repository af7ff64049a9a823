import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/services/services-context';

import { startApp } from './start-app';

/** Renders `children` once the fonts and the stores have loaded. A failure goes to the error boundary. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<{ error?: unknown } | null>(null);

  useEffect(() => {
    startApp(services).then(
      () => setResult({}),
      (error: unknown) => setResult({ error }),
    );
  }, [services]);

  useEffect(() => {
    if (result) hideSplashScreen();
  }, [result]);

  if (result?.error) throw result.error;
  return result && children;
}
