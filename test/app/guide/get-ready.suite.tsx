import { fireEvent, screen } from '@testing-library/react-native';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import {
  createServicesWithGuide,
  failProgressWrites,
  findStoredCase,
  findSubmittedCase,
  launchOnCase,
  launchOnGuide,
} from '../../support/app-cases';
import {
  fillTriage,
  getControl,
  pressButton,
  pressControl,
  queryControls,
  waitUntilIdle,
} from '../../support/app-driver';
import { launchOnBleachTest, openSuppliesSheet } from '../../support/guide-driver';

async function launchOnGetReady(answers?: Partial<TriageDraft>) {
  return launchOnCase(await createServicesWithGuide(answers));
}

async function markFirstProductMissing() {
  fireEvent.press(queryControls('button', 'I don’t have it')[0]);
  await waitUntilIdle();
}

describe('the opening view', () => {
  test('has no button that completes a step', async () => {
    await launchOnGetReady();

    expect(queryControls('button', 'Next step')).toEqual([]);
  });

  test('shows the range of a soak in the plan', async () => {
    await launchOnGetReady({ color: 'white' });

    expect(screen.getByText('75 min–6 h')).toBeVisible();
  });

  test('says why the plan suits wool', async () => {
    await launchOnGetReady({ material: 'wool' });

    expect(screen.getByText(/^Wool and silk get no heat/)).toBeVisible();
  });

  test('reopens on "Back a step" from the first step', async () => {
    await launchOnGuide();

    await pressButton('Back a step');

    expect(getControl('button', 'Start step 1')).toBeVisible();
  });

  test('is omitted for a case that has begun', async () => {
    const services = await launchOnGuide();
    await pressButton('Next step');

    screen.unmount();
    await launchOnCase(services);

    expect(screen.getByRole('progressbar')).toHaveAccessibleName(/^Step 2 of/);
  });
});

describe('the supplies', () => {
  test('keep a tick after a restart', async () => {
    const services = await launchOnGetReady();
    await pressControl('checkbox', 'Liquid detergent');

    screen.unmount();
    await launchOnCase(services);

    expect(getControl('checkbox', 'Liquid detergent')).toBeSelected();
  });

  test('show an error when a tick cannot be saved', async () => {
    failProgressWrites(await launchOnGetReady());

    await pressControl('checkbox', 'Liquid detergent');

    expect(screen.getByText(/^That change could not be saved/)).toBeVisible();
  });

  test('show the qualifier of a product with its name', async () => {
    await launchOnGetReady();

    expect(getControl('button', /^Oxygen bleach/)).toHaveTextContent(/not chlorine$/);
  });

  test('show the qualifier of a tool with its name', async () => {
    await launchOnGetReady();

    expect(getControl('checkbox', /^A plastic basin/)).toHaveTextContent(/Not one used for food$/);
  });

  test('follow the plan when they are optional', async () => {
    await launchOnGetReady();

    const texts = screen.getAllByText(/^(For laundry, bleach-free|The plan|A plastic basin)$/);

    expect(texts[1]).toHaveTextContent('The plan');
  });

  test('open the page of a product', async () => {
    await launchOnGetReady();

    await pressButton(/^Oxygen bleach/);

    expect(screen.getByRole('heading', { name: 'Oxygen bleach' })).toBeVisible();
  });

  test.each(['Failed', 'Skip this product'])('list nothing as missing after "%s"', async label => {
    await launchOnBleachTest();
    await pressButton(label);

    await openSuppliesSheet();

    expect(screen.queryByText('You don’t have')).toBeNull();
  });
});

describe('"I don’t have it"', () => {
  beforeEach(async () => {
    await launchOnGetReady();
    await markFirstProductMissing();
  });

  test('shows the substitute', () => {
    expect(getControl('button', /^Clear dish soap/)).toHaveTextContent(
      /Instead of liquid detergent/
    );
  });

  test.each(['Undo', 'Liquid detergent'])('is reverted by the button "%s"', async label => {
    await pressButton(label);

    expect(getControl('checkbox', 'Liquid detergent')).toBeVisible();
  });

  test('is reverted one tap at a time', async () => {
    await markFirstProductMissing();

    await pressButton('Undo');

    expect(getControl('button', /^Clear dish soap/)).toHaveTextContent(
      /Instead of liquid detergent/
    );
  });

  test('offers Undo after "None of these"', async () => {
    await pressButton('None of these');

    await pressButton('Undo');

    expect(getControl('button', /^Clear dish soap/)).toBeVisible();
  });

  test('offers a later substitute in one tap', async () => {
    await pressButton('Wool wash');

    expect(getControl('button', /^Wool wash/)).toHaveTextContent(/Instead of liquid detergent/);
  });

  test('is remembered in the next case', async () => {
    await pressButton('Back');

    await fillTriage('Drink', 'Cotton');
    await pressButton('Show first action');
    await pressButton('Start full guide');

    expect(screen.getByText('You don’t have')).toBeVisible();
  });

  test('says what to buy when no product is left', async () => {
    await pressButton('None of these');

    while (queryControls('button', 'I don’t have it').length > 0) {
      await markFirstProductMissing();
    }

    expect(screen.getByText(/To finish the job, buy liquid detergent/)).toBeVisible();
  });
});

test('"I have this at home" on a product page refits the guide that opened it', async () => {
  const services = await launchOnGetReady();
  await pressButton(/^Oxygen bleach/);

  await pressControl('switch', 'I have this at home');

  expect((await findStoredCase(services))?.missingAgents).toEqual(['oxygen_bleach']);
});

describe('"Choose the fabric"', () => {
  test('replaces the case of an unknown sofa fabric', async () => {
    const services = await launchOnGetReady({ item: 'upholstery', material: null });
    await pressButton(/Choose the fabric/);
    await pressControl('radio', 'Polyester');

    await pressButton('Show first action');

    expect(await findStoredCase(services)).toBeNull();
    expect(await findSubmittedCase(services)).toMatchObject({
      item: 'upholstery',
      material: 'polyester',
    });
  });

  test('is not offered for a known fabric', async () => {
    await launchOnGetReady();

    expect(queryControls('button', /Choose the fabric/)).toEqual([]);
  });
});
