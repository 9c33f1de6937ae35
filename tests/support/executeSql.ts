import type { Vault } from '../../src/core/vault/vault';

/** Changes rows behind the vault's write path, such as to damage them. */
export function executeSql(vault: Vault, sql: string): Promise<void> {
  return vault.database.runTransaction((transaction) => transaction.executeScript(sql));
}
