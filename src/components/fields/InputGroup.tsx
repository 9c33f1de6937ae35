import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import type { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useExclusiveHandler } from '../useExclusiveHandler';

/** The `compareDocumentPosition` flag for a node that comes later in the tree. */
const POSITION_FOLLOWING = 4;
/** With a hardware keyboard, iPadOS still reports its shortcut bar as a keyboard. */
const MIN_SOFTWARE_KEYBOARD_HEIGHT = 150;

const InputGroupContext = createContext<{ inputs: Set<TextInput>; submit: () => void } | null>(
  null,
);

function isBefore(first: TextInput, second: TextInput): boolean {
  return (first.compareDocumentPosition(second) & POSITION_FOLLOWING) !== 0;
}

interface InputGroupProps {
  onSubmit?: () => unknown;
  children: ReactNode;
}

/** Makes Return move through the inputs inside it, and call `onSubmit` from the last one. */
export function InputGroup({ onSubmit, children }: InputGroupProps): ReactNode {
  const [inputs] = useState(() => new Set<TextInput>());
  const submit = useExclusiveHandler(onSubmit);
  return <InputGroupContext value={{ inputs, submit }}>{children}</InputGroupContext>;
}

/** Adds the input to the nearest `InputGroup`, and returns the handler for its Return key. */
export function useInputGroup(inputRef: RefObject<TextInput | null>): () => void {
  const group = useContext(InputGroupContext);
  const inputs = group?.inputs;

  useEffect(() => {
    const input = inputRef.current;
    if (!input || !inputs) return;
    inputs.add(input);
    return () => void inputs.delete(input);
  }, [inputRef, inputs]);

  return () => {
    const input = inputRef.current;
    if (!input) return;
    const [nextInput] = [...(inputs ?? [])]
      .filter((other) => isBefore(input, other))
      .sort((first, second) => (isBefore(first, second) ? -1 : 1));
    if (nextInput) return nextInput.focus();
    // A software keyboard can cover further controls of the form, so it only closes.
    const isHardwareKeyboard = KeyboardController.state().height < MIN_SOFTWARE_KEYBOARD_HEIGHT;
    input.blur();
    if (isHardwareKeyboard) group?.submit();
  };
}
