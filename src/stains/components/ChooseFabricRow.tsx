import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { useOpenTriage } from '@/stains/hooks/navigation/useOpenTriage';
import type { Case } from '@/stains/interfaces/case.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { hasLoggedStep, needsTriage } from '@/stains/rules/case-log.rule';
import { isWeakenedByUnknownFabric } from '@/stains/rules/guide-fit.rule';
import { getCaseAnswers } from '@/stains/rules/guide-refit.rule';
import { buildCorrectionOrigin, buildNextAttemptOrigin } from '@/stains/rules/next-attempt.rule';
import { expandQuestion, setScrollTarget } from '@/stains/store/triage-draft.store';

/**
 * Renders nothing unless a known fabric could give a guide or a stronger one: to stainCase before
 * its first step, or to the next attempt once it is completed.
 */
export function ChooseFabricRow({ stainCase }: { stainCase: Case }) {
  const { t } = useTranslation();
  const content = useContent();
  const openTriage = useOpenTriage();
  const isWeakened = useMemo(
    () => isWeakenedByUnknownFabric(content, getCaseAnswers(stainCase)),
    [content, stainCase]
  );
  const isCompleted = stainCase.state === 'completed';
  const isInProgress = hasLoggedStep(stainCase) && !isCompleted;
  if (!isWeakened || isInProgress || needsTriage(stainCase)) {
    return null;
  }

  function openFabricQuestion() {
    openTriage(
      isCompleted ? buildNextAttemptOrigin(stainCase, false) : buildCorrectionOrigin(stainCase)
    );
    expandQuestion('material');
    setScrollTarget('material');
  }

  return (
    <ListRow
      leading={<IconTile icon="pricetag-outline" />}
      title={t('immediateAction.chooseFabric')}
      subtitle={t(
        stainCase.state === 'stopped' ? 'stop.chooseFabricHint' : 'immediateAction.chooseFabricHint'
      )}
      onPress={openFabricQuestion}
    />
  );
}
