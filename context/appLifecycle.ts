import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';

import type { Services } from '@/services/services';
import type { Stores } from '@/stores/createStores';

/** Refreshes the state that can change while the app is not in the foreground. */
function refreshExternalState(stores: Stores): void {
  stores.clockStore.refreshClock();
  // Without loaded data the reminder would look disabled, and be cancelled.
  if (stores.persistenceStore.getState().status !== 'ready') return;
  void stores.entitlementStore
    .refreshEntitlement()
    .then(stores.healthSyncStore.writeUnsyncedEntries);
  void stores.reminderStore.synchronizeReminder();
}

/** Runs the launch tasks and subscribes to device events. Returns the function that unsubscribes. */
export function startAppLifecycle(services: Services, stores: Stores): () => void {
  const refreshState = (): void => refreshExternalState(stores);
  const removeLoadListener = stores.persistenceStore.subscribe(refreshState);
  const removeTransactionListener = services.billing.addTransactionListener(refreshState);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshState();
  });
  const clockTimer = setInterval(stores.clockStore.refreshClock, millisecondsInMinute);

  // A receiving app can read a shared file late, so exports stay cached until the next launch.
  void stores.persistenceStore.loadData().then(services.files.deleteCachedExports);

  return () => {
    removeLoadListener();
    removeTransactionListener();
    appStateSubscription.remove();
    clearInterval(clockTimer);
  };
}
