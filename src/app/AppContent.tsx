import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActivityContext } from '../components/componentContext';
import { ComponentProvider } from '../components/ComponentProvider';
import type { NativeViews } from '../components/nativeViews';
import { ReadOnlyNoticeProvider } from '../components/screens/ReadOnlyNotice';
import { useAppDispatch, useAppSelector, useAppState, useRuntime } from '../state/hooks';
import { lockApp } from '../state/sessionThunks';
import { useTheme } from '../theme/ThemeProvider';
import { FONT_ASSETS } from '../theme/typography';
import { ErrorBoundary } from './ErrorBoundary';
import { PrivacyCover } from './PrivacyCover';
import { RootNavigator } from './RootNavigator';

export function AppContent({ views }: { views: NativeViews }): ReactNode {
  const { services, autoLock } = useRuntime();
  const dispatch = useAppDispatch();
  const { colorScheme } = useTheme();
  const { status, navigatorKey, isReadOnly } = useAppSelector((state) => state.session);
  const isActive = useAppState() === 'active';
  // A font that fails to load falls back to the system's, which must not block the vault.
  const isFontLoadFinished = useFonts(FONT_ASSETS).some(Boolean);
  const hasStarted = isFontLoadFinished && navigatorKey > 0;
  const isUnlocked = status.state === 'open' || status.state === 'selectingProfile';
  const isCovered = status.state === 'loading' || (isUnlocked && !isActive);
  const recordActivity = useCallback(() => autoLock.recordActivity(), [autoLock]);

  useEffect(() => {
    // It fails while the app has no window, so each activation tries again.
    if (hasStarted && isActive) services.appLifecycle.enableScreenPrivacy().catch(() => undefined);
  }, [hasStarted, isActive, services]);

  useEffect(() => {
    if (hasStarted) void services.appLifecycle.hideSplashScreen();
  }, [hasStarted, services]);

  if (!hasStarted) return null;
  return (
    <View
      style={styles.root}
      onStartShouldSetResponderCapture={() => {
        recordActivity();
        return false;
      }}
    >
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View style={styles.root} aria-hidden={isCovered} collapsable={false}>
        <ActivityContext value={recordActivity}>
          {/* The key also discards open sheets and toasts, which can name a record. */}
          <ComponentProvider
            key={navigatorKey}
            appLifecycle={services.appLifecycle}
            haptics={services.haptics}
            views={views}
            locale={services.device.getInfo().locale}
          >
            <ReadOnlyNoticeProvider isReadOnly={isReadOnly}>
              <ErrorBoundary onRestart={() => void dispatch(lockApp())}>
                {status.state !== 'loading' && <RootNavigator status={status} />}
              </ErrorBoundary>
            </ReadOnlyNoticeProvider>
          </ComponentProvider>
        </ActivityContext>
      </View>
      {isCovered && <PrivacyCover />}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
