import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { Notice } from '@/components/common/Notice';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { useUndoSkip } from '@/stains/hooks/cases/useUndoSkip';
import type { Case } from '@/stains/interfaces/case.interface';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import { listFailedAgents } from '@/stains/rules/case-log.rule';
import { listMissingProducts, listSkippedProducts } from '@/stains/rules/guide-supplies.rule';
import { getProductId } from '@/stains/rules/product-agents.rule';

interface RestorePanelProps {
  exclusion: 'missing' | 'skipped';
  agents: CleaningAgent[];
  onRestore: (agent: CleaningAgent) => void;
}

function RestorePanel({ exclusion, agents, onRestore }: RestorePanelProps) {
  const { t } = useTranslation();
  if (agents.length === 0) {
    return null;
  }
  return (
    <Panel className="gap-2 p-4">
      <Overline text={t(`supplies.${exclusion}Title`)} />
      <View className="flex-row flex-wrap gap-2">
        {agents.map(agent => (
          <Chip
            key={agent}
            role="button"
            icon="add"
            label={t(`agents.${getProductId(agent)}`)}
            selected={false}
            onPress={() => onRestore(agent)}
          />
        ))}
      </View>
      <AppText size="secondary" color="muted">
        {t(`supplies.${exclusion}Hint`)}
      </AppText>
    </Panel>
  );
}

interface ExcludedProductsProps {
  stainCase: Case;
  /** Called for a missing product. */
  onRestore: (agent: CleaningAgent) => void;
}

/** The products that the guide excludes: missing, skipped or failed. */
export function ExcludedProducts({ stainCase, onRestore }: ExcludedProductsProps) {
  const { t } = useTranslation();
  const undoMutation = useUndoSkip();
  return (
    <>
      <RestorePanel
        exclusion="missing"
        agents={listMissingProducts(stainCase)}
        onRestore={onRestore}
      />
      <RestorePanel
        exclusion="skipped"
        agents={listSkippedProducts(stainCase)}
        onRestore={agent => undoMutation.mutate({ caseId: stainCase.id, agent })}
      />
      {undoMutation.isError && <SaveErrorNotice />}
      {listFailedAgents(stainCase).map(agent => (
        <Notice
          key={agent}
          tone="muted"
          icon="close-circle-outline"
          text={t('guide.failure.title', { product: t(`agents.${agent}`) })}
        />
      ))}
    </>
  );
}
