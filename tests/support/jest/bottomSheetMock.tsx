// The real sheet waits for native layout events, and the library's own mock shows a modal's
// content even while it is closed. This one opens and closes at once, and renders its content
// inside the provider, as the real portal does.
import type { BottomSheetModalProps } from '@gorhom/bottom-sheet';
import {
  createContext,
  Fragment,
  useContext,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { FlatList, Pressable, ScrollView, TextInput, View } from 'react-native';

const PortalContext = createContext<(id: string, content: ReactNode) => void>(() => {
  throw new Error('BottomSheetModal must be inside BottomSheetModalProvider');
});
const CloseContext = createContext(() => {});

export function BottomSheetModalProvider({ children }: { children: ReactNode }) {
  const [contentById, setContentById] = useState<Record<string, ReactNode>>({});
  const [setContent] = useState(() => (id: string, content: ReactNode) => {
    setContentById(({ ...contents }) => {
      if (content) contents[id] = content;
      else delete contents[id];
      return contents;
    });
  });
  return (
    <PortalContext value={setContent}>
      {children}
      {Object.entries(contentById).map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </PortalContext>
  );
}

function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  const setContent = useContext(PortalContext);
  useLayoutEffect(() => setContent(id, children), [id, children, setContent]);
  useLayoutEffect(() => () => setContent(id, null), [id, setContent]);
  return null;
}

export function BottomSheetModal({
  ref,
  ...props
}: BottomSheetModalProps & { ref?: Ref<unknown> }) {
  const { children, backdropComponent: Backdrop, footerComponent: Footer } = props;
  const [isOpen, setIsOpen] = useState(false);
  const wasOpen = useRef(false);
  const close = () => setIsOpen(false);
  useImperativeHandle(ref, () => ({ present: () => setIsOpen(true), dismiss: close, close }));

  useLayoutEffect(() => {
    if (wasOpen.current === isOpen) return;
    wasOpen.current = isOpen;
    props.onChange?.(isOpen ? 0 : -1, 0, 0);
    if (!isOpen) props.onDismiss?.();
  });

  if (!isOpen) return null;
  const sharedValue = { value: 0, get: () => 0 } as never;
  return (
    <Portal>
      <CloseContext value={close}>
        {Backdrop && <Backdrop animatedIndex={sharedValue} animatedPosition={sharedValue} />}
        {children as ReactNode}
        {Footer && <Footer animatedFooterPosition={sharedValue} />}
      </CloseContext>
    </Portal>
  );
}

export function BottomSheetBackdrop({
  accessibilityLabel = 'Bottom sheet backdrop',
  pressBehavior = 'close',
  onPress = () => {},
}) {
  const close = useContext(CloseContext);
  function handlePress() {
    if (pressBehavior === 'none') return;
    onPress();
    if (pressBehavior === 'close') close();
  }
  return <Pressable role="button" accessibilityLabel={accessibilityLabel} onPress={handlePress} />;
}

export const BottomSheetView = View;
export const BottomSheetFooter = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetFlatList = FlatList;
export const BottomSheetTextInput = TextInput;
export const useBottomSheetScrollableCreator = () => ScrollView;
export const useBottomSheetSpringConfigs = (configs: object) => configs;
export const useBottomSheetTimingConfigs = (configs: object) => configs;
