import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/common/TextButton';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { useSkipProduct } from '@/stains/hooks/cases/useSkipProduct';
import type { Case } from '@/stains/interfaces/case.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { findSkippableAgent } from '@/stains/rules/product-exclusion.rule';

export function SkipProductButton({ stainCase }: { stainCase: Case }) {
  const { t } = useTranslation();
  const content = useContent();
  const { mutate, isError } = useSkipProduct();
  const agent = findSkippableAgent(content, stainCase);
  if (agent === null) {
    return null;
  }
  return (
    <>
      {isError && <SaveErrorNotice />}
      <TextButton
        icon="play-skip-forward-outline"
        label={t('guide.skipProduct')}
        onPress={() => mutate({ caseId: stainCase.id, agent })}
      />
    </>
  );
}
