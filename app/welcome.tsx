import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getFailureMessage } from '@/components/feedback/failureMessages';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { InfoRow } from '@/components/ui/InfoRow';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { TextLink } from '@/components/ui/TextLink';
import { useIsShortWindow } from '@/components/ui/windowHooks';
import { useServices } from '@/context/servicesContext';
import { useStores } from '@/context/storesContext';

export default function WelcomeScreen(): ReactNode {
  const { getCurrentTime } = useServices();
  const { settingsStore } = useStores();
  // A short window shows less of the introduction, so that the whole disclaimer fits.
  const isShortWindow = useIsShortWindow();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function acceptDisclaimer(): Promise<void> {
    const result = await settingsStore.saveChanges({
      disclaimerAcceptedAt: getCurrentTime().toISOString(),
    });
    setErrorMessage(getFailureMessage(result));
    if (result.status === 'saved') router.navigate('/profile/new');
  }

  return (
    <Screen
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button label="I understand" trailingIcon="arrow-forward" onPress={acceptDisclaimer} />
        </>
      }
    >
      <View className="grow items-center justify-end gap-2 px-6 py-4">
        <Logo size={isShortWindow ? 56 : 96} />
        <AppText role="heading" variant="figure">
          Stonecrop
        </AppText>
        {!isShortWindow && (
          <AppText variant="lead" color="secondary" className="text-center">
            BMI and a weight diary for the whole family, in the units you already use.
          </AppText>
        )}
      </View>
      <Card>
        <AppText variant="caption" color="muted">
          Before you start
        </AppText>
        <InfoRow
          icon="pulse-outline"
          title="Screening, not a diagnosis"
          description="BMI can’t determine body composition, and alone it can’t explain a child’s growth."
        />
        <InfoRow
          icon="medkit-outline"
          title="Ask a professional"
          description="Talk to a qualified health professional before acting on a result."
        />
        <InfoRow
          icon="lock-closed-outline"
          title="Stored on your phone"
          description="No account. Your measurements are never sent to us."
        />
      </Card>
      <View className="grow">
        <TextLink label="Read our seven sources" onPress={() => router.navigate('/sources')} />
      </View>
    </Screen>
  );
}
