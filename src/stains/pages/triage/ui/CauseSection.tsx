import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/useLanguage';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { useContent } from '@/stains/providers/ContentProvider';
import { getGeneralStainId, getStain } from '@/stains/rules/stain.rule';
import { useDraftValue, useTriageDraftStore } from '@/stains/store/triage-draft.store';
import { AnswerRow } from './AnswerRow';
import { CauseFields } from './CauseFields';
import { MissingAnswerNotice } from './MissingAnswerNotice';
import { QuestionHeading } from './QuestionHeading';
import { SpecificStainChips } from './SpecificStainChips';

export function CauseSection() {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  const stainId = useDraftValue(draft => draft.stainId);
  const isCollapsed = useTriageDraftStore(state => state.isCollapsed.cause);
  const hasChips = useTriageDraftStore(state => state.areStainChipsVisible);
  const stain = stainId === null ? null : getStain(content, stainId);

  if (stain === null || !isCollapsed) {
    return (
      <>
        <QuestionHeading stepNumber={1} title={t('triage.causeQuestion')} />
        <MissingAnswerNotice question="cause" />
        <CauseFields stain={stain} />
      </>
    );
  }
  // Above the chips the row names the cause: a longer title would move them while one is pressed.
  const { blot, titles } = hasChips ? getStain(content, getGeneralStainId(stain.cause)) : stain;
  return (
    <>
      <AnswerRow
        question="cause"
        swatch={<FabricSwatch size={40} blot={blot} />}
        answer={titles[language]}
      />
      {hasChips && <SpecificStainChips stain={stain} />}
    </>
  );
}
