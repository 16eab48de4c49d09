import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import type { Database } from 'sql.js';
import { createSqlRepositories } from '@/stains/repository/sql-repositories';
import { createTestDatabase, createTestDriver } from '../../fakes/test-database';
import { insertCases } from '../../repository/stored-data';
import { launchOnCase } from '../../support/app-cases';
import {
  fillTriage,
  getControl,
  launchApp,
  pressButton,
  waitUntilIdle,
} from '../../support/app-driver';
import { buildCase, buildCaseSeries } from '../../support/case-builders';
import { createTestServices, type TestServices } from '../../support/test-services';

let database: Database;
let services: TestServices;

beforeEach(async () => {
  database = await createTestDatabase();
  services = createTestServices();
  services.repositories = createSqlRepositories(createTestDriver(database), services.logger);
});

async function submitTriage() {
  await fillTriage('Drink', 'Cotton');
  await pressButton('Show first action');
}

describe('an invalid case row', () => {
  beforeEach(async () => {
    await insertCases(services.repositories, [buildCase(), buildCase({ id: 'valid' })]);
    database.run("UPDATE cases SET stain_titles_json = 'null' WHERE id != 'valid'");
  });

  test.each(['Home', 'History'])('is marked beside the valid one in %s', async tabName => {
    await launchApp(services);

    await pressButton(tabName);

    expect(screen.getByText('Unreadable case')).toBeVisible();
    expect(screen.getByText(/^Cotton · /)).toBeVisible();
  });

  test('can be deleted', async () => {
    await launchApp(services);

    await pressButton(/Unreadable case/);
    await pressButton('Delete case');
    await pressButton('Delete');

    expect(screen.getByText('Not started')).toBeVisible();
    expect(screen.queryByText('Unreadable case')).toBeNull();
  });

  test('is explained when its reminder is tapped', async () => {
    await launchOnCase(services);

    expect(screen.getByText('This case cannot be read')).toBeVisible();
  });

  test('leaves first aid working', async () => {
    await launchApp(services);

    await submitTriage();

    expect(getControl('button', 'Start full guide')).toBeVisible();
  });
});

test('an invalid favourite row can be removed', async () => {
  await services.repositories.cases.countCases();
  database.run("INSERT INTO favourites VALUES (42, X'00', '{')");
  await launchApp(services);
  await pressButton('Favourites');

  fireEvent(screen.getByText('No longer available'), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  await waitUntilIdle();

  expect(screen.getByText(/^No favourites yet/)).toBeVisible();
});

describe('History with three pages', () => {
  beforeEach(() => insertCases(services.repositories, buildCaseSeries(45)));

  const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1)!;

  async function scrollToEnd() {
    fireEvent(getList(), 'endReached');
    await waitUntilIdle();
  }

  test('loads the page after an invalid row', async () => {
    database.run("UPDATE cases SET material = 'kevlar' WHERE id = 'series-15'");
    await launchApp(services);
    await pressButton('History');

    await scrollToEnd();
    await scrollToEnd();

    expect(getList().props.data).toHaveLength(45);
  });

  test('offers a retry when a page fails to load', async () => {
    await launchApp(services);
    await pressButton('History');
    jest
      .spyOn(services.repositories.cases, 'listCaseSummaries')
      .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await scrollToEnd();

    await pressButton('Try again');

    expect(getList().props.data).toHaveLength(40);
  });
});

describe('a database that cannot be opened', () => {
  beforeEach(async () => {
    database.run('PRAGMA user_version = 1000');
    await launchApp(services);
  });

  test.each(['query cases.home', 'mutation reconcileStorage'])('is logged by the %s', source => {
    expect(services.fakes.logger.entries).toContainEqual(
      expect.stringMatching(`${source}: DatabaseOpenError: .*user_version=1000`)
    );
  });

  test('reports a retry that fails again', async () => {
    await pressButton('Try again');

    expect(screen.getByText('Still not working after 2 tries.')).toBeVisible();
  });

  test('reports a failed reset', async () => {
    jest
      .spyOn(services.repositories.maintenance, 'deleteDatabase')
      .mockRejectedValue(new Error('EIO'));

    await pressButton('Erase and start over');
    await pressButton('Delete everything');

    expect(screen.getByText(/^Not everything could be deleted/)).toBeVisible();
  });

  test('is named as the cause of a failed write', async () => {
    await submitTriage();

    await pressButton('Try saving again');

    expect(screen.getByText(/could not be opened. Restart or update/)).toBeVisible();
  });

  test('is reported in Settings', async () => {
    await pressButton('Settings');

    expect(screen.getByText('Could not be opened')).toBeVisible();
  });

  test('is erased by "Delete all data"', async () => {
    await pressButton('Settings');

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(screen.getByText('All data has been deleted.')).toBeVisible();
  });

  test('leaves no error on Favourites after it recovers', async () => {
    await pressButton('Favourites');
    database.run('PRAGMA user_version = 0');

    await submitTriage();
    await pressButton('Back');

    expect(screen.getByText(/^No favourites yet/)).toBeVisible();
  });
});
