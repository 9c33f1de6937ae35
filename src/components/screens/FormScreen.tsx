import { NavigationContext, useNavigation, usePreventRemove } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useLayout } from '../../theme/useLayout';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Text } from '../Text';
import type { PressHandler } from '../Touchable';
import { useAndroidBack } from '../useAndroidBack';
import { useExclusiveHandler } from '../useExclusiveHandler';
import { PageTitle } from './PageTitle';
import { ScreenFrame, type ScreenContentProps } from './ScreenFrame';

interface FormScreenProps extends ScreenContentProps {
  title: string;
  /** Called once the user may leave: at once without changes, otherwise after "Discard". */
  onClose: () => void;
  hasChanges?: boolean;
  /** Without it there is no Save button. Leave afterwards with `goBack`, `replace` or `popTo`. */
  onSave?: PressHandler;
  saveLabel?: string;
  isSaving?: boolean;
  isSaveDisabled?: boolean;
  /** Why the save failed. It stays visible under the top bar at any scroll position. */
  error?: string;
}

export function FormScreen({
  title,
  onClose,
  hasChanges = false,
  onSave,
  saveLabel = 'Save',
  isSaving,
  isSaveDisabled,
  error,
  children,
  ...contentProps
}: FormScreenProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const isInNavigator = useContext(NavigationContext) !== undefined;
  const [isConfirming, setIsConfirming] = useState(false);
  const save = useExclusiveHandler(onSave);

  function requestClose(): void {
    if (isSaving) return;
    if (hasChanges) setIsConfirming(true);
    else onClose();
  }

  useAndroidBack(requestClose);

  const topBar = (
    <View style={styles.topBar}>
      <View style={styles.controls}>
        <View style={styles.side}>
          <IconButton icon={X} label="Close" onPress={requestClose} />
        </View>
        {!isLargeText && (
          <Text role="heading" variant="button" isCentered numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        )}
        <View style={styles.side}>
          {onSave && (
            <Button
              label={saveLabel}
              isCompact
              isLoading={isSaving}
              isDisabled={isSaveDisabled}
              onPress={save}
            />
          )}
        </View>
      </View>
      {error ? <Banner tone="danger" message={error} /> : null}
    </View>
  );

  return (
    <>
      <ScreenFrame
        onSubmit={isSaving || isSaveDisabled ? undefined : save}
        {...contentProps}
        topBar={topBar}
      >
        {isLargeText && <PageTitle title={title} />}
        {children}
      </ScreenFrame>
      {isInNavigator && <BackGestureGuard isEnabled={hasChanges} onGesture={requestClose} />}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Discard your changes?"
        message="What you entered here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          onClose();
        }}
      />
    </>
  );
}

interface BackGestureGuardProps {
  isEnabled: boolean;
  onGesture: () => void;
}

/** Intercepts the user's back gestures, and lets the screen's own navigation calls through. */
function BackGestureGuard({ isEnabled, onGesture }: BackGestureGuardProps): null {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    // The native stack reports a swipe as POP. A system back has no source route.
    const isGesture = action.type === 'POP' || (action.type === 'GO_BACK' && !action.source);
    if (isGesture) onGesture();
    else navigation.dispatch(action);
  });
  return null;
}

const useStyles = createStyles(({ spacing }) => ({
  topBar: { flex: 1, gap: spacing.sm, paddingBottom: 2 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  side: { minWidth: 68 },
  title: { flex: 1 },
}));
