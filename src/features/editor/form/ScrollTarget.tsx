import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

/** A new object for each request, so that a second Save scrolls to the same input again. */
export interface ScrollRequest {
  name: string;
  scrollToView: (view: View) => void;
}

export const ScrollRequestContext = createContext<ScrollRequest | null>(null);

/** Scrolls into view when the current request names it. */
export function ScrollTarget({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const request = useContext(ScrollRequestContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (request?.name === name && viewRef.current) request.scrollToView(viewRef.current);
  }, [request, name]);
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
