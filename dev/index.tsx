import './preview.css';

import { AppRoot } from '@/AppRoot';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './previewServices';

void createPreviewServices(new URLSearchParams(window.location.search)).then((services) => {
  registerRootComponent(() => <AppRoot services={services} />);
});
