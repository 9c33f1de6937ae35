import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { NativeViews } from '../components/nativeViews';
import type { Services } from '../core/services';
import { FeaturesContext } from '../state/feature';
import { RuntimeContext, useAppSelector } from '../state/hooks';
import { createRuntime } from '../state/runtime';
import { setTappedNotificationId } from '../state/sessionSlice';
import { lockApp, stopApp } from '../state/sessionThunks';
import { createStore } from '../state/store';
import { ThemeProvider } from '../theme/ThemeProvider';
import { AppContent } from './AppContent';
import { FEATURES } from './features';

interface AppProps {
  services: Services;
  views: NativeViews;
}

function ThemedContent({ views }: Pick<AppProps, 'views'>): ReactNode {
  const appearance = useAppSelector((state) => state.deviceSettings.appearance);
  return (
    <ThemeProvider appearance={appearance}>
      <AppContent views={views} />
    </ThemeProvider>
  );
}

export function App({ services, views }: AppProps): ReactNode {
  const [runtime] = useState(() => createRuntime(services));
  const [store] = useState(() => createStore(runtime));

  useEffect(() => {
    void store.dispatch(lockApp({ promptsBiometrics: true }));
    const removeListener = runtime.services.notifier.addResponseListener((id) =>
      store.dispatch(setTappedNotificationId(id)),
    );
    return () => {
      removeListener();
      void store.dispatch(stopApp());
    };
  }, [runtime, store]);

  return (
    <RuntimeContext value={runtime}>
      <Provider store={store}>
        <FeaturesContext value={FEATURES}>
          <ThemedContent views={views} />
        </FeaturesContext>
      </Provider>
    </RuntimeContext>
  );
}
