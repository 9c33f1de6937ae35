import { useEffect, useState } from 'react';

import { decryptToTemporaryFile } from '../core/attachments/attachmentStore';
import type { Attachment } from '../core/records/record';
import { removeQuietly } from '../core/storage/files';
import { useVault } from './hooks';
import type { Query } from './useQuery';

/**
 * The path of a plaintext copy that is deleted on unmount. It reads `attachment` and `sourcePath`
 * once, so key the calling component by the attachment's id.
 */
export function useDecryptedFile(attachment: Attachment, sourcePath?: string): Query<string> {
  const vault = useVault();
  const [request, setRequest] = useState({ attachment, sourcePath });
  const [result, setResult] = useState<{ path?: string; error?: unknown }>();

  useEffect(() => {
    let isCurrent = true;
    const decryption = decryptToTemporaryFile(vault, request.attachment, request.sourcePath);
    decryption.then(
      ({ path }) => isCurrent && setResult({ path }),
      (error: unknown) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
      decryption.then(
        ({ path }) => removeQuietly(vault.services.fileSystem, path),
        () => undefined,
      );
    };
  }, [vault, request]);

  function refetch(): void {
    setResult(undefined);
    setRequest({ ...request });
  }

  return { data: result?.path, error: result?.error, isLoading: !result, refetch };
}
