import './preview.css';

import { AppRoot } from '@/AppRoot';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from './previewServices';

void createPreviewServices(new URLSearchParams(window.location.search)).then((services) => {
  // The benchmark times the launch from here, after the sample diary is generated.
  performance.mark('launch');
  registerRootComponent(() => <AppRoot services={services} />);
});
