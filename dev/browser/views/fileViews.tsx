import {
  type ComponentType,
  type ReactElement,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';

import type { FileViewProps } from '../../../src/core/services/nativeViewProps';
import type { BrowserFileSystem } from '../BrowserFileSystem';

type BlobLoader = (fileSystem: BrowserFileSystem, path: string) => Promise<Blob>;

const loadImage: BlobLoader = async (fileSystem, path) => fileSystem.readBlob(path);

// A frame reports no error for a file that the browser's PDF viewer cannot open.
const loadPdf: BlobLoader = async (fileSystem, path) => {
  const blob = fileSystem.readBlob(path, 'application/pdf');
  const header = await blob.slice(0, 1024).text();
  if (!header.includes('%PDF-')) throw new Error(`path ${path} has no PDF header`);
  return blob;
};

/** Returns a ref for an element whose `src` is the file, for as long as it is mounted. */
function useFileSource<Element extends { src: string }>(
  fileSystem: BrowserFileSystem,
  loadBlob: BlobLoader,
  { path, onError }: FileViewProps,
): RefObject<Element | null> {
  const elementRef = useRef<Element>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    let objectUrl = '';
    loadBlob(fileSystem, path).then(
      (blob) => {
        if (elementRef.current) elementRef.current.src = objectUrl = URL.createObjectURL(blob);
      },
      () => reportError(),
    );
    return () => URL.revokeObjectURL(objectUrl);
  }, [fileSystem, loadBlob, path]);
  return elementRef;
}

export function createImageView(fileSystem: BrowserFileSystem): ComponentType<FileViewProps> {
  return function ImageView(props): ReactElement {
    const imageRef = useFileSource<HTMLImageElement>(fileSystem, loadImage, props);
    return (
      <img
        ref={imageRef}
        className="native-view"
        alt={props.accessibilityLabel}
        onError={props.onError}
      />
    );
  };
}

export function createPdfView(fileSystem: BrowserFileSystem): ComponentType<FileViewProps> {
  return function PdfView(props): ReactElement {
    const frameRef = useFileSource<HTMLIFrameElement>(fileSystem, loadPdf, props);
    return <iframe ref={frameRef} className="native-view" title={props.accessibilityLabel} />;
  };
}
