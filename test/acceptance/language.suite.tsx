import { screen } from '@testing-library/react-native';
import { getBundledContent } from '../../dev/bundled-content';
import { seedSampleData } from '../../dev/sample-data';
import { launchApp, pressButton } from '../support/app-driver';
import { createTestServices } from '../support/test-services';

/** The app's name is the same in both languages. */
const ENGLISH_WORD_PATTERN = /\b(?!Unblot)[A-Za-z]{3,}/;

function findEnglishTexts(): unknown[] {
  return [
    ...screen.queryAllByText(ENGLISH_WORD_PATTERN).map(text => text.props.children),
    ...screen
      .queryAllByLabelText(ENGLISH_WORD_PATTERN)
      .map(control => control.props.accessibilityLabel),
  ];
}

describe('check 11: Russian device language', () => {
  beforeEach(async () => {
    const services = createTestServices();
    services.fakes.locale.setLanguageCodes('ru');
    await seedSampleData(services, getBundledContent(), 6);
    await launchApp(services);
  });

  test.each(['Главная', 'Каталог', 'История', 'Избранное'])(
    'shows the tab %s in Russian',
    async tabName => {
      await pressButton(tabName);

      expect(findEnglishTexts()).toEqual([]);
    }
  );

  test.each([
    ['Triage', ['Новое пятно']],
    ['a library entry', ['Кровь']],
    ['Settings', ['Настройки']],
    ['Case detail', ['История', /Красное вино/]],
    ['Resume check', ['История', /Кофе/, 'Показать первый шаг']],
    ['Immediate Action', ['История', /Кофе/, 'Показать первый шаг', 'Продолжить']],
    ['Get ready', ['История', /Кофе/, 'Показать первый шаг', 'Продолжить', 'Открыть инструкцию']],
    ['Guide', ['История', /Красное вино/, 'Продолжить']],
    ['Stop', [/Плесень/, 'Что делать теперь']],
  ])('shows %s in Russian', async (_pageName, buttonNames) => {
    for (const name of buttonNames) {
      await pressButton(name);
    }

    expect(findEnglishTexts()).toEqual([]);
  });
});
