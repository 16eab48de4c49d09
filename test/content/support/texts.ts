import type { LocalText } from '@/interfaces/locale.interface';
import type { StepRecord } from '@/stains/interfaces/content.interface';
import type { ItemText } from '@/stains/interfaces/stain.interface';
import { content, stepRecords, treatments } from './bundled-content';

export interface ContentText {
  id: string;
  text: ItemText;
}

function listTableTexts(name: string, table: Record<string, ItemText>): ContentText[] {
  return Object.entries(table).map(([id, text]) => ({ id: `${name}[${id}]`, text }));
}

function listFieldTexts(path: string, fields: Record<string, ItemText | undefined>): ContentText[] {
  return Object.entries(fields).flatMap(([name, text]) =>
    text === undefined ? [] : { id: `${path}.${name}`, text }
  );
}

function addFurnishingTexts(texts: ContentText[]): ContentText[] {
  return texts.flatMap(({ id, text }) => [
    { id, text },
    ...listFieldTexts(id, { furnishing: text.furnishing }),
  ]);
}

/** Returns every text that the step of record shows. */
export function listStepTexts(record: StepRecord): LocalText[] {
  return [
    record.title,
    record.text,
    ...(record.amounts ?? []).flatMap(({ label, metric, us }) => [label, metric, us]),
    ...record.warningIds.map(id => content.warnings[id]),
    ...record.stopConditionIds.map(id => content.stopConditions[id].text),
  ];
}

const actionTexts = listTableTexts('immediateActions', content.immediateActions);
const explanationTexts = [
  ...content.stains.flatMap(({ id, advice, expectedOutcome }) =>
    listFieldTexts(`stains[${id}]`, { advice, expectedOutcome })
  ),
  ...treatments.flatMap(({ id, expectedOutcome, noGuideAdvice }) =>
    listFieldTexts(`treatments[${id}]`, { expectedOutcome, noGuideAdvice })
  ),
];

export const immediateActions = addFurnishingTexts(actionTexts);

/** The first actions, advice and outcomes as they read for upholstery, a carpet or a mattress. */
export const furnishingTexts = [...actionTexts, ...explanationTexts].map(({ id, text }) => ({
  id,
  text: text.furnishing ?? text,
}));

/** The texts that tell the user what to do or to fetch. */
export const instructions = [
  ...immediateActions,
  ...Object.entries(content.supplies).flatMap(([id, supply]) =>
    listFieldTexts(`supplies[${id}]`, { name: supply, qualifier: supply.qualifier })
  ),
  ...stepRecords.flatMap(({ id, title, text }) => listFieldTexts(`steps[${id}]`, { title, text })),
  ...Object.entries(content.awayAdvice).flatMap(([id, { text, withoutWater }]) =>
    listFieldTexts(`awayAdvice[${id}]`, { text, withoutWater: withoutWater?.text })
  ),
];

/** Every text except titles of entries, aliases and amounts. */
export const allTexts = [
  ...instructions,
  ...addFurnishingTexts([...explanationTexts, ...listTableTexts('avoidances', content.avoidances)]),
  ...listTableTexts('warnings', content.warnings),
  ...Object.entries(content.stopConditions).flatMap(([id, { text }]) =>
    listFieldTexts(`stopConditions[${id}]`, { text })
  ),
];
