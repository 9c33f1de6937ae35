import { useState } from 'react';

import { useCopyWithToast } from '../../../components/record/useCopyWithToast';
import { generatePassword } from '../../../core/passwords/generatePassword';
import {
  DEFAULT_PASSWORD_OPTIONS,
  type PasswordOptions,
} from '../../../core/passwords/passwordOptions';
import { useServices } from '../../../state/hooks';
import { useCopyText } from '../../../state/useCopyText';

export interface PasswordGenerator {
  options: PasswordOptions;
  password: string;
  /** Makes a new password, with `changes` applied to the options. */
  regeneratePassword: (changes?: Partial<PasswordOptions>) => void;
  copyPassword: () => Promise<void>;
}

export function usePasswordGenerator(): PasswordGenerator {
  const { crypto } = useServices();
  const copyWithToast = useCopyWithToast(useCopyText());

  function createState(options: PasswordOptions): { options: PasswordOptions; password: string } {
    const password = generatePassword(options, (byteCount) => crypto.getRandomBytes(byteCount));
    return { options, password };
  }
  const [state, setState] = useState(() => createState(DEFAULT_PASSWORD_OPTIONS));

  return {
    ...state,
    regeneratePassword: (changes) => setState(createState({ ...state.options, ...changes })),
    copyPassword: () => copyWithToast('Password', state.password, { isSecret: true }),
  };
}
