import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { runWithDevServer } from '../browser/devServer';
import { launchChromium } from '../browser/launchChromium';
import { PreviewSession } from '../browser/PreviewSession';
import { START_TIME_MS } from '../browser/vaultSnapshots';
import { captureScreen } from './captureScreen';
import { parseScreenshotOptions, type ScreenshotOptions } from './options';
import type { ScenarioContext, Scenarios } from './scenario';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

type NamedScenario = [name: string, runScenario: Scenarios[string]];

function findScenarios(pattern: RegExp): NamedScenario[] {
  const loadModule = createRequire(__filename);
  const scenarios = readdirSync(SCENE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .flatMap((fileName) => {
      const scene = loadModule(path.join(SCENE_DIRECTORY, fileName)) as { scenarios: Scenarios };
      return Object.entries(scene.scenarios).map(([name, runScenario]): NamedScenario => [
        `${path.parse(fileName).name}/${name}`,
        runScenario,
      ]);
    })
    .filter(([name]) => pattern.test(name));
  if (scenarios.length === 0) throw new Error(`No scenario matches ${pattern}`);
  return scenarios;
}

function createScenarioContext(
  session: PreviewSession,
  { outputDirectory, colorSchemes }: ScreenshotOptions,
  capturedNames: Set<string>,
  auditProblems: string[],
): ScenarioContext {
  return {
    openDevice: session.openDevice,
    openDevicePair: session.openDevicePair,
    async capture(name, device = session.devices[0]) {
      if (!device) throw new Error(`capture("${name}") was called before openDevice`);
      if (capturedNames.has(name)) throw new Error(`name "${name}" was already captured`);
      capturedNames.add(name);
      const basePath = path.join(outputDirectory, name);
      const problems = await captureScreen(device.page, basePath, colorSchemes);
      auditProblems.push(...problems.map((problem) => `${name}: ${problem}`));
    },
  };
}

/** Resolves to the names of the scenarios that failed. */
async function runScenarios(
  scenarios: NamedScenario[],
  previewUrl: string,
  options: ScreenshotOptions,
): Promise<string[]> {
  const failedNames: string[] = [];
  const capturedNames = new Set<string>();
  const browser = await launchChromium();
  for (const [name, runScenario] of scenarios) {
    const session = new PreviewSession(browser, previewUrl, {
      size: options.size,
      deviceScaleFactor: 2,
      conditions: { textScale: options.textScale, frozenTimeMs: START_TIME_MS },
    });
    const auditProblems: string[] = [];
    const context = createScenarioContext(session, options, capturedNames, auditProblems);
    try {
      await session.runTask(name, () => runScenario(context));
      if (auditProblems.length > 0) throw new Error(auditProblems.join('\n'));
      console.log(`ok      ${name}`);
    } catch (error) {
      failedNames.push(name);
      console.error(`FAILED  ${name}\n${(error as Error).message}\n`);
    }
  }
  await browser.close();
  console.log(`Captured ${capturedNames.size} screens in ${options.outputDirectory}`);
  return failedNames;
}

async function takeScreenshots(): Promise<void> {
  const options = parseScreenshotOptions();
  const scenarios = findScenarios(options.scenarioPattern);
  const failedNames = await runWithDevServer((url) => runScenarios(scenarios, url, options));
  if (failedNames.length > 0) throw new Error(`Failed scenarios: ${failedNames.join(', ')}`);
}

takeScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
