import { listReceivedShares, type ReceivedShare } from '../../core/sharing/receivedShares';
import { listSentShares, type SentShare } from '../../core/sharing/sentShares';
import { useNow } from '../../state/useNow';
import type { Query } from '../../state/useQuery';
import { useVaultQuery } from '../../state/vaultHooks';

export function useSentShares(): Query<SentShare[]> {
  return useVaultQuery(listSentShares, ['share', 'revocation', 'profile']);
}

export function useReceivedShares(): Query<ReceivedShare[]> {
  const query = useVaultQuery(listReceivedShares, ['localSecret', 'revocation']);
  const nowMs = useNow();
  // A deletion that fails announces no change, and the copy must still leave the screen.
  return { ...query, data: query.data?.filter(({ expiresAt }) => expiresAt > nowMs) };
}
