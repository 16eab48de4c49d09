import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/helpers/double-tap.helper';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/interfaces/locale.interface';
import type { Outcome } from '@/stains/interfaces/case.interface';
import type { ColorCode, ItemCode, TreatedProduct } from '@/stains/interfaces/codes.interface';
import type { MaterialChoice } from '@/stains/interfaces/triage.interface';
import { isFurnishing } from '@/stains/rules/fabric.rule';
import { getMaterialTileKey } from '@/stains/rules/labels.rule';
import { getStain } from '@/stains/rules/stain.rule';
import { getBundledContent } from '../../../dev/bundled-content';

type Role = Parameters<Page['getByRole']>[0];

interface TriageInput {
  stainId: string;
  item?: ItemCode;
  material?: MaterialChoice;
  color?: ColorCode;
  switches?: ParseKeys[];
  treatedWith?: TreatedProduct;
}

const SAMPLE_PHOTO_PATH = path.join(__dirname, '../../fixtures/stain-photo.jpg');

/** Operates the preview by the roles and labels that a user of the given language sees. */
export class PreviewDriver {
  constructor(readonly page: Page, readonly language: Language) {}

  getText(key: ParseKeys): string {
    return i18n.getResource(this.language, 'translation', key);
  }

  /** Returns the text of key, or a pattern if it has placeholders. */
  getMatcher(key: ParseKeys): string | RegExp {
    const parts = this.getText(key).split(/{{.+?}}/);
    const escapedParts = parts.map(part => part.replace(/[.*+?^$()|[\]\\]/g, '\\$&'));
    return parts.length === 1 ? parts[0] : new RegExp(`^${escapedParts.join('.+')}$`);
  }

  getStainTitle(stainId: string): string {
    return getStain(getBundledContent(), stainId).titles[this.language];
  }

  /** The last match is the one in the open sheet, if there is one. */
  getControl(role: Role, key: ParseKeys): Locator {
    return this.page.getByRole(role, { name: this.getMatcher(key), exact: true }).last();
  }

  getCheckedControl(role: Role, key: ParseKeys): Locator {
    return this.page.getByRole(role, { name: this.getMatcher(key), exact: true, checked: true });
  }

  getVisibleText(key: ParseKeys): Locator {
    return this.page
      .getByText(this.getMatcher(key), { exact: true })
      .filter({ visible: true })
      .last();
  }

  /** Finds a button that has title as one of its texts. */
  getRow(title: string): Locator {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) })
      .first();
  }

  async openApp(query = ''): Promise<void> {
    await this.page.goto(`/app.html?${query}`);
    // Seeding 500 sample cases can exceed actionTimeout, so only the timeout of the test applies.
    await this.page.getByRole('heading').first().waitFor({ timeout: 0 });
  }

  /** Skips the double-tap timeout on the page's fake clock, so that the next press is accepted. */
  async pressControl(control: Locator): Promise<void> {
    await control.click();
    await this.page.clock.fastForward(DOUBLE_TAP_TIMEOUT_MS);
  }

  pressButton(key: ParseKeys): Promise<void> {
    return this.pressControl(this.getControl('button', key));
  }

  pressRow(key: ParseKeys): Promise<void> {
    return this.pressControl(this.getRow(this.getText(key)));
  }

  pressStainRow(stainId: string): Promise<void> {
    return this.pressControl(this.getRow(this.getStainTitle(stainId)));
  }

  selectRadio(key: ParseKeys): Promise<void> {
    return this.pressControl(this.getControl('radio', key));
  }

  toggleCheckbox(key: ParseKeys): Promise<void> {
    return this.pressControl(this.getControl('checkbox', key));
  }

  toggleSwitch(key: ParseKeys): Promise<void> {
    return this.pressControl(this.getControl('switch', key));
  }

  openTab(key: ParseKeys): Promise<void> {
    return this.pressControl(this.getControl('tab', key));
  }

  typeQuery(query: string): Promise<void> {
    return this.getControl('textbox', 'search.label').fill(query);
  }

  scrollToText(key: ParseKeys): Promise<void> {
    return this.getVisibleText(key).evaluate(element =>
      element.scrollIntoView({ block: 'center' })
    );
  }

  async selectSearchResult(stainId: string): Promise<void> {
    await this.typeQuery(this.getStainTitle(stainId));
    await this.pressStainRow(stainId);
  }

  async openCaseDetail(stainId: string): Promise<void> {
    await this.openTab('tabs.history');
    await this.pressStainRow(stainId);
  }

  async selectItem(item: ItemCode): Promise<void> {
    if (item === 'washable' || isFurnishing(item)) {
      return this.selectRadio(`items.${item}`);
    }
    const isOutdoor = item === 'waterproof' || item === 'down';
    await this.selectRadio(`triage.itemGroups.${isOutdoor ? 'outdoor' : 'other'}`);
    await this.selectRadio(`items.${item}`);
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  async fillTriage(input: TriageInput): Promise<void> {
    const { stainId, item, material, color, switches = [], treatedWith } = input;
    await this.pressButton('common.newStain');
    await this.selectSearchResult(stainId);
    if (item) {
      await this.selectItem(item);
    }
    if (material) {
      await this.selectRadio(getMaterialTileKey(material));
    }
    if (color) {
      await this.selectRadio(`colors.${color}`);
    }
    for (const key of switches) {
      await this.toggleSwitch(key);
    }
    if (treatedWith) {
      await this.toggleSwitch('triage.treatedSwitch');
      await this.toggleCheckbox(`treated.${treatedWith}`);
    }
  }

  async submitTriage(input: TriageInput): Promise<void> {
    await this.fillTriage(input);
    await this.pressButton('triage.submit');
  }

  async startGuide(input: TriageInput): Promise<void> {
    await this.submitTriage(input);
    await this.pressButton('immediateAction.start');
    await this.pressButton('guide.startSteps');
  }

  /** Passes each spot test and gives checkAnswer to "Is the stain gone?", until target appears. */
  async advanceUntilVisible(target: Locator, checkAnswer: 'yes' | 'no'): Promise<void> {
    const seatBeltCheck = getBundledContent().steps.check_restraint.branch!;
    const forwardButton = this.getControl('button', 'guide.next')
      .or(this.getControl('button', 'guide.finish'))
      .or(this.getControl('button', 'guide.answers.passed'))
      .or(this.getControl('button', `guide.answers.${checkAnswer}`))
      .or(this.getRow(seatBeltCheck.labels.no[this.language]));
    await target.or(forwardButton).first().waitFor();
    while (!(await target.isVisible())) {
      const stepIndex = await this.page.getByRole('progressbar').getAttribute('aria-valuenow');
      await this.pressControl(forwardButton);
      await this.page.locator(`[aria-valuenow="${stepIndex}"]`).waitFor({ state: 'detached' });
    }
  }

  advanceUntilButton(key: ParseKeys, checkAnswer: 'yes' | 'no' = 'yes'): Promise<void> {
    return this.advanceUntilVisible(this.getControl('button', key), checkAnswer);
  }

  /** Starts the one-hour timer of the oxygen bleach soak in a guide for a white item. */
  async startSoak(): Promise<void> {
    const name = getBundledContent().steps.oxygen_soak_white.title[this.language];
    await this.advanceUntilVisible(this.page.getByRole('heading', { name }), 'no');
    await this.pressButton('timer.start');
    await this.getControl('button', 'timer.pause').waitFor();
  }

  async finishGuide(outcome: Outcome): Promise<void> {
    await this.advanceUntilButton('outcome.save');
    await this.selectRadio(`outcomes.${outcome}`);
    await this.pressButton('outcome.save');
  }

  async addPhoto(): Promise<void> {
    await this.pressButton('photo.add');
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressRow('photo.sources.gallery');
    await (await fileChooser).setFiles(SAMPLE_PHOTO_PATH);
    await this.getControl('button', 'photo.replace').waitFor();
  }

  /** Leaves the pointer down, so that the caller decides when the swipe ends. */
  async dragRowLeft(stainId: string, distance: number): Promise<void> {
    const row = this.getRow(this.getStainTitle(stainId));
    await row.hover();
    const box = (await row.boundingBox())!;
    const startX = box.x + box.width - 20;
    const y = box.y + box.height / 2;
    await this.page.mouse.move(startX, y);
    await this.page.mouse.down();
    await this.page.mouse.move(startX - distance, y, { steps: 10 });
  }
}
