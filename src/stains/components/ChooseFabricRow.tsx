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
import { buildCorrectionOrigin } from '@/stains/rules/next-attempt.rule';
import { expandQuestion, setScrollTarget } from '@/stains/store/triage-draft.store';

/** Renders nothing unless a known fabric could still give stainCase a stronger guide. */
export function ChooseFabricRow({ stainCase }: { stainCase: Case }) {
  const { t } = useTranslation();
  const content = useContent();
  const openTriage = useOpenTriage();
  const isWeakened = useMemo(
    () => isWeakenedByUnknownFabric(content, getCaseAnswers(stainCase)),
    [content, stainCase]
  );
  if (!isWeakened || hasLoggedStep(stainCase) || needsTriage(stainCase)) {
    return null;
  }

  function openFabricQuestion() {
    openTriage(buildCorrectionOrigin(stainCase));
    expandQuestion('material');
    setScrollTarget('material');
  }

  return (
    <ListRow
      leading={<IconTile icon="pricetag-outline" />}
      title={t('immediateAction.chooseFabric')}
      subtitle={t('immediateAction.chooseFabricHint')}
      onPress={openFabricQuestion}
    />
  );
}
