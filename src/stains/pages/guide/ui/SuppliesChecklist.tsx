import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { Snackbar } from '@/components/ui/Snackbar';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { useSetProductMissing } from '@/stains/hooks/preferences/useSetProductMissing';
import type { Case } from '@/stains/interfaces/case.interface';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { listChecklistItems, type ChecklistItem } from '@/stains/rules/guide-supplies.rule';
import { needsGuideRestart } from '@/stains/rules/resume.rule';
import { ExcludedProducts } from './ExcludedProducts';
import { NoProductNotice } from './NoProductNotice';
import { SubstituteChoices } from './SubstituteChoices';
import { SupplyRow } from './SupplyRow';

interface SuppliesChecklistProps {
  stainCase: Case;
  /** Shown above the optional supplies, which can fill a screen. */
  plan?: ReactNode;
}

export function SuppliesChecklist({ stainCase, plan }: SuppliesChecklistProps) {
  const { t } = useTranslation();
  const { mutate, isError } = useSetProductMissing();
  // The row that replaces this agent lists the further substitutes.
  const [lastMissingAgent, setLastMissingAgent] = useState<CleaningAgent | null>(null);
  // The agents that the latest tap marked as missing.
  const [undoableAgents, setUndoableAgents] = useState<CleaningAgent[]>([]);
  // Selects the group below which Undo or an error appears.
  const [wasRequiredItemChanged, setWasRequiredItemChanged] = useState(false);
  const canRefit = !needsGuideRestart(useContent(), stainCase);
  const caseId = stainCase.id;
  const items = listChecklistItems(stainCase);
  const requiredItems = items.filter(item => !item.optional);
  const optionalItems = items.filter(item => item.optional);
  const substituteItem = items.find(item => item.replacedAgents.includes(undoableAgents[0]));
  const isUndoable = stainCase.missingAgents.includes(undoableAgents[0]);
  const undoMissing = () => setMissing(undoableAgents, false);

  function setMissing(agents: CleaningAgent[], isMissing: boolean) {
    agents.forEach(agent => mutate({ agent, isMissing, caseId }));
    setLastMissingAgent(null);
    setUndoableAgents(isMissing ? agents : []);
  }

  function markMissing(agent: CleaningAgent) {
    setMissing([agent], true);
    setLastMissingAgent(agent);
    setWasRequiredItemChanged(requiredItems.some(item => item.agent === agent));
  }

  function restoreProduct(agent: CleaningAgent) {
    setMissing([agent], false);
    setWasRequiredItemChanged(false);
  }

  function renderItem(item: ChecklistItem) {
    const isChecked = stainCase.checkedSupplyIds.includes(item.id);
    const isNewSubstitute = item.replacedAgents.some(agent => agent === lastMissingAgent);
    return (
      <View key={item.id}>
        <SupplyRow
          caseId={caseId}
          item={item}
          isChecked={isChecked}
          canRefit={canRefit}
          onMissing={markMissing}
          onUndo={item === substituteItem ? undoMissing : undefined}
        />
        {item.agent !== null && isNewSubstitute && !isChecked && (
          <SubstituteChoices
            stainCase={stainCase}
            agent={item.agent}
            onChoose={missingAgents => setMissing(missingAgents, true)}
          />
        )}
      </View>
    );
  }

  function renderGroup(title: string, groupItems: ChecklistItem[]) {
    return (
      groupItems.length > 0 && (
        <Panel className="px-4 pb-2 pt-4">
          <View className="pb-1">
            <Overline text={title} />
          </View>
          {groupItems.map(renderItem)}
        </Panel>
      )
    );
  }

  const feedback = (
    <>
      {isError && <SaveErrorNotice />}
      {isUndoable && substituteItem === undefined && (
        <Snackbar
          text={t('supplies.markedMissing')}
          actionLabel={t('guide.undo')}
          onActionPress={undoMissing}
        />
      )}
    </>
  );

  return (
    <>
      {renderGroup(t('guide.supplies'), requiredItems)}
      {wasRequiredItemChanged && feedback}
      <NoProductNotice stainCase={stainCase} />
      {plan}
      {renderGroup(t('guide.optionalSupplies'), optionalItems)}
      {!wasRequiredItemChanged && feedback}
      <ExcludedProducts stainCase={stainCase} onRestore={restoreProduct} />
    </>
  );
}
