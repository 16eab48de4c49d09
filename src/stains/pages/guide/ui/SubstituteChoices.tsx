import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import type { Case } from '@/stains/interfaces/case.interface';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { listSubstituteChain } from '@/stains/rules/guide-supplies.rule';
import { getProductId } from '@/stains/rules/product-agents.rule';

interface SubstituteChoicesProps {
  stainCase: Case;
  agent: CleaningAgent;
  /** Receives agent and every substitute that ranks above the chosen one. */
  onChoose: (missingAgents: CleaningAgent[]) => void;
}

/** Lists all substitutes for agent at once, so that they need not be rejected one by one. */
export function SubstituteChoices({ stainCase, agent, onChoose }: SubstituteChoicesProps) {
  const { t } = useTranslation();
  const substitutes = listSubstituteChain(useContent(), stainCase, agent);
  if (substitutes.length === 0) {
    return null;
  }
  return (
    <View className="-mx-2 mb-1 gap-2 rounded-field bg-muted-fill p-3">
      <AppText size="secondary" weight="medium">
        {t('supplies.otherSubstitutes')}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {substitutes.map((substitute, index) => (
          <Chip
            key={substitute}
            role="button"
            label={t(`agents.${getProductId(substitute)}`)}
            selected={false}
            onPress={() => onChoose([agent, ...substitutes.slice(0, index)])}
          />
        ))}
        <Chip
          role="button"
          icon="close"
          label={t('supplies.noSubstitute')}
          selected={false}
          onPress={() => onChoose([agent, ...substitutes])}
        />
      </View>
    </View>
  );
}
