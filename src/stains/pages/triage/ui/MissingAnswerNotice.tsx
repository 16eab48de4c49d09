import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/common/Notice';
import type { TriageQuestion } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { findOpenQuestion, useTriageDraftStore } from '@/stains/store/triage-draft.store';

/** Says what is missing, from a refused submission until question is answered. */
export function MissingAnswerNotice({ question }: { question: TriageQuestion }) {
  const { t } = useTranslation();
  const content = useContent();
  const missingAnswer = useTriageDraftStore(state => {
    if (state.reportedQuestion !== question || findOpenQuestion(content, state) !== question) {
      return null;
    }
    return state.pendingSearch === null ? question : 'search';
  });
  return missingAnswer && <ErrorNotice text={t(`triage.missing.${missingAnswer}`)} />;
}
