import type { ReactNode } from 'react';

import { Calculator } from '@/components/calculator/Calculator';
import { useActiveDiary } from '@/context/storesContext';

export default function HomeScreen(): ReactNode {
  const diary = useActiveDiary();
  // The key resets the form, so that one person's typed weight is never saved to another profile.
  return <Calculator key={diary.profile.id} diary={diary} />;
}
