import {focusManager, onlineManager, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {AppState} from 'react-native';
import {RuntimeContext} from '@app/hooks/contexts';
import {createRuntime} from '@app/services/runtime';
import type {Services} from '@app/services/services';
import {createQueryClient} from './queryClient';

export function RuntimeProvider({services, children}: PropsWithChildren<{services: Services}>) {
  const [runtime] = useState(() => createRuntime(services));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => runtime.start(), [runtime]);
  useEffect(() => services.connectivity.subscribe(isConnected => onlineManager.setOnline(isConnected)), [services]);
  useEffect(() => {
    // iOS also leaves `active` for a Face ID or permission prompt, which does not suspend the connection.
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' && wasInBackground && runtime.connectionStore.getState().isConnected) runtime.reconnect();
      if (state !== 'inactive') wasInBackground = state === 'background';
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
