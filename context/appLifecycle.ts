import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';

import type { Services } from '@/services/services';
import type { Stores } from '@/stores/createStores';

/** Refreshes the state that can change while the app is not in the foreground. */
function refreshExternalState({ clockStore, entitlementStore }: Stores): void {
  clockStore.refreshClock();
  void entitlementStore.refreshEntitlement();
}

/** Runs the launch tasks and subscribes to device events. Returns the function that unsubscribes. */
export function startAppLifecycle(services: Services, stores: Stores): () => void {
  const dataLoad = stores.persistenceStore.loadData();
  const refreshAfterLoad = (): void => void dataLoad.then(() => refreshExternalState(stores));

  refreshAfterLoad();
  // A receiving app can read a shared file late, so exports stay cached until the next launch.
  void dataLoad.then(services.files.deleteCachedExports);

  const clockTimer = setInterval(stores.clockStore.refreshClock, millisecondsInMinute);
  const removeTransactionListener = services.billing.addTransactionListener(refreshAfterLoad);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshAfterLoad();
  });

  return () => {
    clearInterval(clockTimer);
    removeTransactionListener();
    appStateSubscription.remove();
  };
}
