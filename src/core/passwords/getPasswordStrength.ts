import { getAlphabets, type PasswordOptions } from './passwordOptions';

export interface PasswordStrength {
  entropyBits: number;
  level: 'weak' | 'fair' | 'good' | 'strong';
}

function getLevel(entropyBits: number): PasswordStrength['level'] {
  if (entropyBits < 40) return 'weak';
  if (entropyBits < 60) return 'fair';
  return entropyBits < 80 ? 'good' : 'strong';
}

/** length × log2(pool size). It holds only for random passwords, so it takes the generator's options. */
export function getPasswordStrength(options: PasswordOptions): PasswordStrength {
  const poolSize = getAlphabets(options).join('').length;
  const entropyBits = poolSize === 0 ? 0 : options.length * Math.log2(poolSize);
  return { entropyBits, level: getLevel(entropyBits) };
}
