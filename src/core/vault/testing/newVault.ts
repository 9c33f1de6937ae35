import type { NewVault } from '../createVault';

export const NEW_VAULT: NewVault = {
  pin: '135790',
  ownerName: 'Maya',
  ownerColor: '#5873E8',
  preferredCurrency: 'EUR',
};
