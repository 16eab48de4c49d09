import { LANGUAGES, type LocalText } from '@/interfaces/locale.interface';
import type { Content, Treatment, Variant } from '@/stains/interfaces/content.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { getBundledContent } from '../dev/bundled-content';

const USAGE = 'Usage: npm run content:print -- <treatment id | shared | stops>';

function formatText(label: string, text: LocalText | undefined): string[] {
  return text === undefined ? [] : [`  ${label}: ${text.en} || ${text.ru}`];
}

function formatTexts(label: string, ids: string[], table: Record<string, LocalText>): string[] {
  return ids.flatMap(id => formatText(`${label} [${id}]`, table[id]));
}

function formatEntry(content: Content, stain: StainEntry): string[] {
  const tags = stain.stopCause ? [stain.cause, stain.stopKind, stain.stopReason] : [stain.cause];
  return [
    `\n## Entry ${stain.id} (${tags.join(', ')})`,
    ...formatText('title', stain.titles),
    `  aliases: ${LANGUAGES.map(language => stain.aliases[language].join(', ')).join(' || ')}`,
    ...formatTexts('first action', [stain.immediateActionId], content.immediateActions),
    ...formatText('advice', stain.advice),
    ...formatTexts('avoid', stain.avoidIds, content.avoidances),
    ...formatText('outcome', stain.expectedOutcome),
  ];
}

function formatStepSummary(content: Content, stepId: string): string {
  const { kind, cleaningAgent, timerSeconds, usesHeat, title } = content.steps[stepId];
  const tags = [kind, cleaningAgent, timerSeconds && `${timerSeconds} s`, usesHeat && 'heat'];
  return `[${stepId}] (${tags.filter(Boolean).join(', ')}) ${title.en} || ${title.ru}`;
}

function formatVariant(content: Content, variant: Variant): string[] {
  return [
    `\n## Variant ${variant.id} ${JSON.stringify(variant.conditions)}`,
    `  materials: ${variant.materials.join(', ')}; alternative: ${variant.alternativeId}`,
    ...variant.stepIds.map((id, index) => `  ${index + 1}. ${formatStepSummary(content, id)}`),
  ];
}

function formatStep(content: Content, stepId: string): string[] {
  const { text, supplyIds, warningIds, stopConditionIds } = content.steps[stepId];
  return [
    `\n## Step ${formatStepSummary(content, stepId)}`,
    ...formatText('text', text),
    `  supplies [${supplyIds}] warnings [${warningIds}] stops [${stopConditionIds}]`,
  ];
}

/** Formats each distinct step once, then each text that those steps refer to once. */
function formatSteps(content: Content, stepIds: string[]): string[] {
  const listIds = (field: 'supplyIds' | 'warningIds' | 'stopConditionIds') => [
    ...new Set(stepIds.flatMap(id => content.steps[id][field])),
  ];
  return [
    ...[...new Set(stepIds)].flatMap(id => formatStep(content, id)),
    '\n## Texts of these steps',
    ...formatTexts('supply', listIds('supplyIds'), content.supplies),
    ...formatTexts('warning', listIds('warningIds'), content.warnings),
    ...listIds('stopConditionIds').flatMap(id => {
      const { reason, text } = content.stopConditions[id];
      return formatText(`stop [${id}] (${reason})`, text);
    }),
  ];
}

function listStepIds(variants: Variant[]): string[] {
  return variants.flatMap(variant => variant.stepIds);
}

function formatTreatment(content: Content, treatment: Treatment): string[] {
  const { id, version, flammableResidue, variants } = treatment;
  const stains = content.stains.filter(stain => !stain.stopCause && stain.treatmentId === id);
  return [
    `# Treatment ${id} (version=${version}, flammableResidue=${flammableResidue})`,
    ...formatTexts('avoid', treatment.avoidIds, content.avoidances),
    ...formatText('outcome', treatment.expectedOutcome),
    ...formatText('without a guide', treatment.noGuideAdvice),
    ...stains.flatMap(stain => formatEntry(content, stain)),
    ...variants.flatMap(variant => formatVariant(content, variant)),
    ...formatSteps(content, listStepIds(variants)),
  ];
}

function formatSharedVariants(content: Content): string[] {
  const { version, rinseOnly, alternatives, removerRinseStepIds } = content.sharedVariants;
  const variants = [...rinseOnly, ...alternatives];
  return [
    `# Shared variants (version=${version})`,
    ...variants.flatMap(variant => formatVariant(content, variant)),
    '\n## Rinse after a commercial remover',
    ...Object.entries(removerRinseStepIds).map(([material, id]) => `  ${material}: ${id}`),
    ...formatSteps(content, [...listStepIds(variants), ...Object.values(removerRinseStepIds)]),
  ];
}

function formatSection(content: Content, section: string): string[] {
  if (section === 'shared') {
    return formatSharedVariants(content);
  }
  if (section === 'stops') {
    const stains = content.stains.filter(stain => stain.stopCause);
    return ['# Stop entries', ...stains.flatMap(stain => formatEntry(content, stain))];
  }
  const treatmentIds = Object.keys(content.treatments);
  if (!treatmentIds.includes(section)) {
    console.error(`${USAGE}\nTreatment ids: ${treatmentIds.join(', ')}`);
    process.exit(1);
  }
  return formatTreatment(content, content.treatments[section]);
}

console.log(formatSection(getBundledContent(), process.argv[2]).join('\n'));
