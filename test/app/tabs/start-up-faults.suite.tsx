import { screen } from '@testing-library/react-native';
import {
  createServicesWithCase,
  createServicesWithGuide,
  findStoredCase,
} from '../../support/app-cases';
import { launchApp, pressButton, typeText } from '../../support/app-driver';
import { createTestServices, type TestServices } from '../../support/test-services';

describe('invalid content', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await createServicesWithGuide();
    services.loadContent = () => ({ status: 'invalid', errors: ['steps is empty'] });
    await launchApp(services);
  });

  test('shows the error screen', () => {
    expect(screen.getByText('The stain guides could not be loaded')).toBeVisible();
  });

  test('leaves the steps of a case readable', async () => {
    await pressButton('History');
    await pressButton(/Coffee/);

    const [firstStep] = (await findStoredCase(services))!.guide!.steps;
    expect(screen.getByText(firstStep.title.en)).toBeVisible();
  });

  test('is logged', () => {
    expect(services.fakes.logger.entries).toEqual([expect.stringContaining('steps is empty')]);
  });

  test('offers no Resume', async () => {
    await pressButton('History');
    await pressButton(/Coffee/);

    expect(screen.queryByRole('button', { name: 'Resume guide' })).toBeNull();
  });
});

describe('a database that cannot be read', () => {
  async function launchWithFailingRead() {
    const services = await createServicesWithCase();
    const failingRead = jest
      .spyOn(services.repositories.cases, 'listCaseSummaries')
      .mockRejectedValue(new Error('SQLITE_CANTOPEN'));
    await launchApp(services);
    return failingRead;
  }

  test('shows the error on Home', async () => {
    await launchWithFailingRead();

    expect(screen.getByText('Your saved data could not be opened')).toBeVisible();
  });

  test('leaves the Library working', async () => {
    await launchWithFailingRead();

    await pressButton('Library');
    await typeText('Search stains', 'merlot');

    expect(screen.getByText('Red wine')).toBeVisible();
  });

  test('shows the cases after a successful retry', async () => {
    const failingRead = await launchWithFailingRead();
    failingRead.mockRestore();

    await pressButton('Try again');

    expect(screen.getByText('Not started')).toBeVisible();
  });

  test('starts empty after a confirmed reset', async () => {
    const failingRead = await launchWithFailingRead();
    failingRead.mockRestore();

    await pressButton('Erase and start over');
    await pressButton('Delete everything');

    expect(screen.getByText('Nothing spilled so far')).toBeVisible();
  });
});

describe('a render error', () => {
  // React logs each error that a boundary catches.
  let errorLog: jest.SpyInstance;
  beforeEach(() => {
    errorLog = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => errorLog.mockRestore());

  async function launchWithRenderError(services = createTestServices()) {
    const failingLoad = jest.spyOn(services, 'loadContent').mockImplementation(() => {
      throw new Error('Render failed');
    });
    await launchApp(services);
    return failingLoad;
  }

  test('shows the error screen', async () => {
    await launchWithRenderError();

    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('is logged', async () => {
    const services = createTestServices();

    await launchWithRenderError(services);

    expect(services.fakes.logger.entries).toEqual([expect.stringContaining('Render failed')]);
  });

  test('recovers to Home', async () => {
    const failingLoad = await launchWithRenderError();
    failingLoad.mockRestore();

    await pressButton('Back to Home');

    expect(screen.getByText('Spilled something?')).toBeVisible();
  });
});
