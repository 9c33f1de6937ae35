import type { BackupHeader } from './header';

/** The README.txt of a backup: for whoever finds the file, perhaps years later. */
export function formatReadme({ createdAt, recoverySlot: { kitId } }: BackupHeader): string {
  return `KINFOLIO BACKUP

This is an encrypted copy of a family's records: accounts, policies, documents
and passwords. It was made on ${new Date(createdAt).toISOString().slice(0, 10)}.

To open it you need the printed page titled "Emergency Kit", with kit id ${kitId}.
The recovery code is on that page. No PIN opens this file, and nobody, the
makers of Kinfolio included, can open it without the code.

ON A PHONE

  1. Install Kinfolio and choose to restore a backup.
  2. Choose the .tar file that this text came from.
  3. Type or scan the recovery code.

ON A COMPUTER, WITHOUT THE APP

  1. Double-click the .tar file to unpack it. If that does not work, as on
     Windows 10: copy the file to an empty folder, click that folder's address
     bar, type cmd and press Enter. In the window that opens, type tar -xf and a
     space, press Tab to fill in the file's name, and press Enter. The free
     program 7-Zip can also unpack it.
  2. Disconnect the computer from the internet. The page in the next step needs
     no connection, and staying offline protects you if someone has altered it.
  3. Open recover.html, one of the unpacked files, in any web browser.
  4. Choose the .tar file, or the folder that it was unpacked into.
  5. Type the recovery code. You can then read and print every record, and save
     the attached documents.

FORMAT, VERSION 1 (FOR PROGRAMMERS)

Decrypt(key, context, data) is AES-256-GCM. data is a 12-byte IV, the ciphertext
and a 16-byte tag. The associated data is the UTF-8 of "kinfolio/1/" + context.
Lengths are 32-bit big-endian. Keys in JSON are base64.

Keys. The code is 40 upper-case characters without spaces or hyphens (read O as
0, and I or L as 1). From recoverySlot in header.json:
  wrapKey = PBKDF2-HMAC-SHA256(code, kdf.salt, kdf.iterations, 32 bytes)
  Decrypt(wrapKey, "key/recovery/" + kitId, wrappedKeys)
gives masterKey, ownerKey and backupKey, 32 bytes each.

vault.bin is the SHA-256 of header.json, then chunks: a length and that many
bytes. Chunk i, counted from 0, is
  Decrypt(backupKey, "backup/" + hex of that SHA-256 + "/" + i, bytes)
and holds a length, that many bytes of JSON {type, rows}, and then the bodies of
the rows in order: a row's numeric "body" is the length of its body. The last
chunk has the type "end".

The key of a row is masterKey if its logId is "vault". If a "keySlots" row has
the id "owner/" + logId, its body is JSON {wrappedKey} and the key is
  Decrypt(ownerKey, "key/owner/" + logId, wrappedKey)
Otherwise it is ownerKey.

A row of an "entities" chunk is JSON {registers: {name: [value, version]}}:
  Decrypt(key, "entity/" + collection + "/" + id, body)
Records have the collection "record". A row of a "changeSets" (history) or
"pendingChangeSets" (not yet applied) chunk is JSON
{version, changes: {name: [oldValue, newValue, oldVersion]}}:
  Decrypt(key, "change/" + collection + "/" + entityId + "/" + deviceId + "/" +
          sequence, body)
For each name, the value with the highest version, compared as text, wins. A
change set whose body is null deletes its entity.

A record's register "attachment." + id holds the name and key of the file
attachments/<id>. Split that file into n parts of 1048604 bytes (the last may be
shorter). Part i, counted from 0, is
  Decrypt(key, "attachment/" + id + "/" + i + "/" + n, part)
`;
}
