import type { TextRecognizer } from '../../src/core/services/textRecognizer';
import type { BrowserFileSystem } from './BrowserFileSystem';

export function createTextRecognizer(fileSystem: BrowserFileSystem): TextRecognizer {
  return {
    async recognizeLines(imagePath) {
      const image = fileSystem.readBlob(imagePath);
      // Rejects for an undecodable image, which the worker would also log as a console error.
      (await createImageBitmap(image)).close();
      const { createWorker, OEM } = await import('tesseract.js');
      const worker = await createWorker('eng', OEM.LSTM_ONLY, {
        workerPath: '/vendor/worker.min.js',
        corePath: '/vendor/tesseract-core-simd-lstm.wasm.js',
        langPath: '/vendor',
        cacheMethod: 'none',
      });
      try {
        // Tesseract writes diagnostics to the console's error stream by default.
        await worker.setParameters({ debug_file: '/dev/null' });
        const { data } = await worker.recognize(image);
        return data.text.split('\n').filter((line) => line.trim() !== '');
      } finally {
        await worker.terminate();
      }
    },
  };
}
