import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PUBLIC_DIRECTORY = '.expo/preview';

/** Package files that the preview loads by URL, served under `/vendor`. */
const VENDOR_FILES = [
  'sql.js/dist/sql-wasm-browser.wasm',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  '@expo-google-fonts/instrument-sans/400Regular/InstrumentSans_400Regular.ttf',
  '@expo-google-fonts/instrument-sans/600SemiBold/InstrumentSans_600SemiBold.ttf',
];

function assemblePublicDirectory(): void {
  const outputDirectory = path.join(PROJECT_DIRECTORY, PUBLIC_DIRECTORY);
  cpSync(path.join(__dirname, 'public'), outputDirectory, { recursive: true });
  for (const vendorFile of VENDOR_FILES) {
    cpSync(
      require.resolve(vendorFile),
      path.join(outputDirectory, 'vendor', path.basename(vendorFile)),
    );
  }
}

function buildExpoArguments(extraArguments: string[]): string[] {
  const hasOption = (pattern: RegExp): boolean => extraArguments.some((text) => pattern.test(text));
  return [
    'start',
    '--dev-client',
    ...(hasOption(/^(-p|--port)\b/) ? [] : ['--port', String(process.env.PORT ?? 8081)]),
    ...(hasOption(/^(-m|--host|--lan|--localhost)\b/) ? [] : ['--localhost']),
    ...extraArguments,
  ];
}

assemblePublicDirectory();

const expoProcess = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...buildExpoArguments(process.argv.slice(2))],
  {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_BONJOUR: '0',
      // Outside headless mode, Expo downloads the React Native DevTools shell.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
);

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => expoProcess.kill(signal));
}
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
