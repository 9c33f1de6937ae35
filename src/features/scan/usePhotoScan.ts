import { useEffect, useRef, useState } from 'react';

import { describeInputError } from '../../components/describeInputError';
import { MAX_ATTACHMENT_BYTES } from '../../core/attachments/attachmentStore';
import type { PickedFile } from '../../core/services/filePicker';
import { removeQuietly } from '../../core/storage/files';
import { useServices } from '../../state/hooks';

export interface ScannedPhoto {
  file: PickedFile;
  source: 'camera' | 'library';
}

type ScanState =
  | { step: 'camera'; error?: string }
  | { step: 'reading'; photo: ScannedPhoto }
  | { step: 'review'; photo: ScannedPhoto; lines: string[] }
  | { step: 'noText' | 'failed' };

interface PhotoScan {
  state: ScanState;
  scanPhoto: (photo: ScannedPhoto) => Promise<void>;
  choosePhoto: () => Promise<void>;
  retakePhoto: () => void;
  /** Transfers ownership of the current photo's file to the caller, which must delete it. */
  releasePhoto: () => void;
}

/** Owns the unencrypted photo, and deletes it on every path except `releasePhoto`. */
export function usePhotoScan(): PhotoScan {
  const { filePicker, fileSystem, textRecognizer } = useServices();
  const [state, setState] = useState<ScanState>({ step: 'camera' });
  const ownedPathRef = useRef<string | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    // Closing the scanner and locking the app both unmount it.
    return () => {
      isMountedRef.current = false;
      if (ownedPathRef.current) void removeQuietly(fileSystem, ownedPathRef.current);
    };
  }, [fileSystem]);

  function discardPhoto(nextState: ScanState): void {
    if (ownedPathRef.current) void removeQuietly(fileSystem, ownedPathRef.current);
    ownedPathRef.current = null;
    setState(nextState);
  }

  async function scanPhoto(photo: ScannedPhoto): Promise<void> {
    const { path } = photo.file;
    if (!isMountedRef.current) return removeQuietly(fileSystem, path);
    discardPhoto({ step: 'reading', photo });
    ownedPathRef.current = path;

    const lines = await textRecognizer.recognizeLines(path).catch(() => null);
    if (ownedPathRef.current !== path) return;
    if (lines === null) discardPhoto({ step: 'failed' });
    else if (!lines.some((line) => /[\p{L}\p{N}]{2}/u.test(line))) discardPhoto({ step: 'noText' });
    else setState({ step: 'review', photo, lines });
  }

  return {
    state,
    scanPhoto,
    async choosePhoto() {
      try {
        const file = await filePicker.pickPhoto({ maxBytes: MAX_ATTACHMENT_BYTES });
        if (file) await scanPhoto({ file, source: 'library' });
      } catch (error) {
        discardPhoto({ step: 'camera', error: describeInputError(error) });
      }
    },
    retakePhoto: () => discardPhoto({ step: 'camera' }),
    releasePhoto() {
      ownedPathRef.current = null;
    },
  };
}
