import { setTimeout as sleep } from 'node:timers/promises';
import { runBundle, type RunningApp } from './run-bundle.mjs';
import { containsLabel, findClickHandler } from './view-tree.mjs';

/** Each SQL statement takes one turn of the event loop, and the first launch runs every migration. */
const EVENT_LOOP_TURN_COUNT = 200;

/** A path that uses navigation, SQL, SVG, animations, a swipeable row and a sheet. */
const PRESSES: [label: string, expectedLabel: string][] = [
  ['Coffee', 'Start case from this'],
  ['Add to favourites', 'Remove from favourites'],
  ['Back', 'Favourites'],
  ['Favourites', 'Remove'],
  ['New stain', 'Drink'],
  ['Drink', 'Change'],
  ['Cotton', 'Show first action'],
  ['Show first action', 'Do this now'],
  ['Start full guide', 'Start step 1'],
  ['Start step 1', 'Next step'],
  ['More options', 'Share guide'],
];

async function waitForLabel({ root, loggedMessages }: RunningApp, label: string): Promise<void> {
  for (let turnIndex = 0; turnIndex < EVENT_LOOP_TURN_COUNT; turnIndex += 1) {
    await sleep(1);
  }
  if (loggedMessages.length > 0) {
    throw new Error(`The bundle logged a warning or error:\n${loggedMessages.join('\n')}`);
  }
  if (!containsLabel(root, label)) {
    throw new Error(`The bundle did not render a label: label="${label}"`);
  }
}

function pressControl({ root }: RunningApp, label: string): void {
  const handleClick = findClickHandler(root, label);
  if (handleClick === undefined) {
    throw new Error(`Control not found: label="${label}"`);
  }
  handleClick({ nativeEvent: {} });
}

/** Finds faults in Metro's output, which neither Jest nor the preview runs. */
export async function runSmokeTest(bundlePath: string): Promise<void> {
  const app = await runBundle(bundlePath);
  await waitForLabel(app, 'Nothing spilled so far');
  if (app.usesWorklets) {
    throw new Error(`${bundlePath} starts Reanimated for Home, which delays launch`);
  }
  for (const [label, expectedLabel] of PRESSES) {
    pressControl(app, label);
    await waitForLabel(app, expectedLabel);
  }
  console.log(`${bundlePath}: ran from launch to a guide step`);
}
