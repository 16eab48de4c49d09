import assert from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';
import { runBundle, type RunningApp } from './run-bundle.mjs';
import { containsLabel, findClickHandler } from './view-tree.mjs';

/** Each SQL statement takes one turn of the event loop, and the first launch runs every migration. */
const EVENT_LOOP_TURN_COUNT = 200;

/** A path that uses navigation, SQL, SVG, animations, a swipeable row and a sheet. */
const STEPS = [
  { pressedLabels: ['Coffee'], expectedLabel: 'Start case from this' },
  { pressedLabels: ['Add to favourites'], expectedLabel: 'Remove from favourites' },
  { pressedLabels: ['Back', 'Favourites'], expectedLabel: 'Remove' },
  { pressedLabels: ['New stain'], expectedLabel: 'Show first action' },
  { pressedLabels: ['Drink', 'Cotton', 'Show first action'], expectedLabel: 'Start full guide' },
  { pressedLabels: ['Start full guide', 'Start step 1'], expectedLabel: 'Next step' },
  { pressedLabels: ['More options'], expectedLabel: 'Share guide' },
];

async function flushEventLoop(): Promise<void> {
  for (let turnIndex = 0; turnIndex < EVENT_LOOP_TURN_COUNT; turnIndex += 1) {
    await sleep(1);
  }
}

function assertNoLoggedMessages({ loggedMessages }: RunningApp): void {
  assert(loggedMessages.length === 0, `The bundle logged:\n${loggedMessages.join('\n')}`);
}

async function pressControl(app: RunningApp, label: string): Promise<void> {
  const handleClick = findClickHandler(app.root, label);
  assert(handleClick, `Control not found: label="${label}"`);
  handleClick({ nativeEvent: {} });
  await flushEventLoop();
  assertNoLoggedMessages(app);
}

/** Finds faults in Metro's output, which neither Jest nor the preview runs. */
export async function runSmokeTest(bundlePath: string): Promise<void> {
  const app = await runBundle(bundlePath);
  await flushEventLoop();
  assertNoLoggedMessages(app);
  assert(!app.usesWorklets, `${bundlePath} starts Reanimated for Home, which delays launch`);

  for (const { pressedLabels, expectedLabel } of STEPS) {
    assert(!containsLabel(app.root, expectedLabel), `Rendered too early: label="${expectedLabel}"`);
    for (const label of pressedLabels) {
      await pressControl(app, label);
    }
    assert(containsLabel(app.root, expectedLabel), `Not rendered: label="${expectedLabel}"`);
  }
  console.log(`${bundlePath}: ran from launch to a guide step`);
}
