import type { ReactNode } from 'react';

import { LegalScreen } from '@/components/legal/LegalScreen';
import type { Message } from '@/components/ui/InfoRow';
import { useServices } from '@/context/servicesContext';

const SECTIONS: Message[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'Stored on your phone',
    description:
      'Profiles, entries and goals are kept on this phone. Stonecrop has no account and no server, and sends your diary nowhere. An export or report goes only where you choose to share it.',
  },
  {
    icon: 'cloud-outline',
    title: 'Your phone’s backup',
    description:
      'The diary is part of your phone’s own backup, so it can move to a new phone. You control that backup in your phone’s settings.',
  },
  {
    icon: 'card-outline',
    title: 'Purchases',
    description:
      'Your app store handles payment. Stonecrop learns only which plan is active, and until when.',
  },
  {
    icon: 'analytics-outline',
    title: 'Usage data',
    description:
      'Identifiers and usage data, such as which features are used, may be collected for analytics. This version sends none. Usage data never includes a name, age, sex, weight, height or result, and you can turn it off in Settings.',
  },
  {
    icon: 'trash-outline',
    title: 'Deleting your data',
    description:
      'Delete all data, in Settings, removes the diary from this phone. It doesn’t reach files you have shared or earlier backups.',
  },
];

const HEALTH_SECTION: Message = {
  icon: 'heart-outline',
  title: 'Apple Health',
  description:
    'If you connect it, Stonecrop reads and writes body weight only, for the device owner only, and only while the app is open. Health data is never sent to us.',
};

export default function PrivacyScreen(): ReactNode {
  const { healthStore } = useServices();
  return (
    <LegalScreen
      title="Privacy"
      sections={healthStore ? [...SECTIONS, HEALTH_SECTION] : SECTIONS}
    />
  );
}
