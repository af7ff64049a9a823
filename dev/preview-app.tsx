import type { ReactElement } from 'react';

import { App } from '@/root/app';

import { createBrowserServices } from './services/create-browser-services';
import { injectFault } from './services/faults';

const services = injectFault(createBrowserServices(), new URLSearchParams(location.search).get('fault'));

export function PreviewApp(): ReactElement {
  return <App services={services} />;
}
