import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import type { Message } from '@/components/ui/InfoRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

interface LegalScreenProps {
  title: string;
  sections: readonly Message[];
}

export function LegalScreen({ title, sections }: LegalScreenProps): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {sections.map((section) => (
        // Focusable, so that a hardware keyboard can scroll a screen that has no controls.
        <Card key={section.title} tabIndex={0}>
          <View className="flex-row items-center gap-3">
            <IconCircle icon={section.icon} />
            <AppText role="heading" variant="label" className="flex-1">
              {section.title}
            </AppText>
          </View>
          <AppText color="secondary">{section.description}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
