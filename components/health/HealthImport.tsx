import { useState, type ReactNode } from 'react';

import { FAILURE_MESSAGES } from '@/components/feedback/failureMessages';
import { ImportCountTiles } from '@/components/feedback/ImportCountTiles';
import { HeightRequestCard, useHeightRequest } from '@/components/measurement/HeightRequestCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { InfoRow } from '@/components/ui/InfoRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextTile } from '@/components/ui/TextTile';
import { useStores } from '@/context/storesContext';
import type { Profile } from '@/lib/diary/types';
import type { HealthImportResult } from '@/stores/health/importWeights';

type ImportState = HealthImportResult | { status: 'importing'; completedFraction: number };

function ImportStatus({ state }: { state: ImportState }): ReactNode {
  switch (state.status) {
    case 'importing':
      return <ProgressBar label="Import progress" completedFraction={state.completedFraction} />;
    case 'imported':
      return <ImportCountTiles {...state} />;
    case 'noSamples':
      return (
        <TextTile
          label="Result"
          text="No weights found"
          note="Either Apple Health has none, or Stonecrop isn’t allowed to read them. Check Apps, under your picture in the Health app."
        />
      );
    default:
      return <FieldError message={FAILURE_MESSAGES[state.status]} />;
  }
}

export function HealthImport({ profile }: { profile: Profile }): ReactNode {
  const { healthSyncStore } = useStores();
  const heightField = useHeightRequest(profile.heightUnit);
  const [state, setState] = useState<ImportState>();
  const heightCm = profile.heightCm ?? heightField.metricValue;

  async function importWeights(): Promise<void> {
    if (heightCm === null) return;
    const onProgress = (completedFraction: number): void =>
      setState({ status: 'importing', completedFraction });
    onProgress(0);
    setState(await healthSyncStore.importWeights({ profileId: profile.id, heightCm, onProgress }));
  }

  return (
    <>
      {profile.heightCm === null && (
        <HeightRequestCard
          profile={profile}
          field={heightField}
          reason="BMI needs a height for the weights you import."
        />
      )}
      <Card>
        <InfoRow
          icon="heart"
          title="Apple Health is linked"
          description="Import your whole weight history. Nothing is added twice."
        />
        {state && <ImportStatus state={state} />}
        <Button label="Import weights" isDisabled={heightCm === null} onPress={importWeights} />
      </Card>
    </>
  );
}
