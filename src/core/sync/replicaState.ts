import { computeSha256 } from '../crypto/computeSha256';
import { encodeHex, encodeUtf8 } from '../encoding';
import { listDeletedProfileIds } from '../profiles/profile';
import { readVersionVector, type VersionVector } from '../storage/changeSetTable';
import type { KeySlotRow } from '../storage/KeySlotTable';
import type { Vault } from '../vault/vault';

/** What this device holds, at one instant. */
export interface ReplicaState {
  versionVector: VersionVector;
  keySlots: KeySlotRow[];
  deletedProfileIds: string[];
}

export function readReplicaState(vault: Vault): Promise<ReplicaState> {
  return vault.database.readSnapshot(async (reader) => ({
    versionVector: await readVersionVector(reader),
    keySlots: vault.keySlots.listRows(),
    deletedProfileIds: listDeletedProfileIds(vault),
  }));
}

/** Equal on two devices exactly when neither has a change set or key slot for the other. */
export async function readStateDigest(vault: Vault): Promise<string> {
  const { versionVector, keySlots } = await readReplicaState(vault);
  const lines = [
    ...Object.entries(versionVector).flatMap(([logId, sequences]) =>
      Object.entries(sequences).map(([deviceId, sequence]) => `${logId} ${deviceId} ${sequence}`),
    ),
    ...keySlots.map(({ id, version }) => `${id} ${version}`),
  ];
  return encodeHex(computeSha256(vault.services.crypto, encodeUtf8(lines.sort().join('\n'))));
}
