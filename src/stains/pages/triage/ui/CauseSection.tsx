import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/useLanguage';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { useContent } from '@/stains/providers/ContentProvider';
import { getStain } from '@/stains/rules/stain.rule';
import { useDraftValue, useTriageDraftStore } from '@/stains/store/triage-draft.store';
import { AnswerRow } from './AnswerRow';
import { CauseFields } from './CauseFields';
import { QuestionHeading } from './QuestionHeading';
import { SpecificStainChips } from './SpecificStainChips';

export function CauseSection() {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  const stainId = useDraftValue(draft => draft.stainId);
  const isCollapsed = useTriageDraftStore(state => state.isCollapsed.cause);
  const stain = stainId === null ? null : getStain(content, stainId);

  if (stain === null || !isCollapsed) {
    return (
      <>
        <QuestionHeading question="cause" title={t('triage.causeQuestion')} />
        <CauseFields stain={stain} />
      </>
    );
  }
  return (
    <>
      <AnswerRow
        question="cause"
        swatch={<FabricSwatch size={40} blot={stain.blot} />}
        answer={stain.titles[language]}
      />
      <SpecificStainChips stain={stain} />
    </>
  );
}
