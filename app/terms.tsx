import type { ReactNode } from 'react';

import { LegalScreen } from '@/components/legal/LegalScreen';
import type { Message } from '@/components/ui/InfoRow';
import { FULL_DISCLAIMER } from '@/lib/sources/sources';

const SECTIONS: Message[] = [
  {
    icon: 'medkit-outline',
    title: 'Not medical advice',
    description: `${FULL_DISCLAIMER} Trends, forecasts, body fat and energy are estimates.`,
  },
  {
    icon: 'gift-outline',
    title: 'What is free',
    description:
      'The calculator, saving entries, the last 30 days of history, import and export of every entry, the reminder and the sources.',
  },
  {
    icon: 'card-outline',
    title: 'Stonecrop Plus',
    description:
      'Plus is a monthly or yearly subscription, charged to your app store account at the price shown before you confirm. It renews automatically unless you cancel in that account at least 24 hours before the period ends. Payments and refunds follow your app store’s terms.',
  },
  {
    icon: 'time-outline',
    title: 'If Plus ends',
    description:
      'Older entries and goals are hidden, never deleted, and you can still export every entry. Without a connection to the store, Plus keeps working for 7 days.',
  },
];

export default function TermsScreen(): ReactNode {
  return <LegalScreen title="Terms" sections={SECTIONS} />;
}
