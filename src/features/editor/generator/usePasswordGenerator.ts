import { useState } from 'react';

import { useToast } from '../../../components/toast/useToast';
import { generatePassword } from '../../../core/passwords/generatePassword';
import {
  DEFAULT_PASSWORD_OPTIONS,
  type PasswordOptions,
} from '../../../core/passwords/passwordOptions';
import { useServices } from '../../../state/hooks';
import { CLIPBOARD_EXPIRY_MS, useCopyText } from '../../../state/useCopyText';

export interface PasswordGenerator {
  options: PasswordOptions;
  password: string;
  /** Makes a new password, with `changes` applied to the options. */
  regeneratePassword: (changes?: Partial<PasswordOptions>) => void;
  copyPassword: () => Promise<void>;
}

export function usePasswordGenerator(): PasswordGenerator {
  const { crypto } = useServices();
  const copyText = useCopyText();
  const { showToast } = useToast();

  function createState(options: PasswordOptions): { options: PasswordOptions; password: string } {
    const password = generatePassword(options, (byteCount) => crypto.getRandomBytes(byteCount));
    return { options, password };
  }
  const [state, setState] = useState(() => createState(DEFAULT_PASSWORD_OPTIONS));

  return {
    ...state,
    regeneratePassword: (changes) => setState(createState({ ...state.options, ...changes })),
    copyPassword: () =>
      copyText(state.password, { isSecret: true }).then(
        () =>
          showToast({
            tone: 'success',
            message: `Copied. It clears in ${CLIPBOARD_EXPIRY_MS / 1000} seconds.`,
          }),
        () => showToast({ tone: 'danger', message: 'The password couldn’t be copied. Try again.' }),
      ),
  };
}
