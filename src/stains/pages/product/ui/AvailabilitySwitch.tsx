import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Panel } from '@/components/common/Panel';
import { SwitchRow } from '@/components/common/SwitchRow';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { usePreferences } from '@/stains/hooks/preferences/usePreferences';
import { useSetProductMissing } from '@/stains/hooks/preferences/useSetProductMissing';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';

interface AvailabilitySwitchProps {
  agent: CleaningAgent;
  caseId: string | null;
}

export function AvailabilitySwitch({ agent, caseId }: AvailabilitySwitchProps) {
  const { t } = useTranslation();
  const isMissing = usePreferences().data?.missingAgents.includes(agent) ?? false;
  const mutation = useSetProductMissing();
  return (
    <>
      <Panel className="px-4 py-1">
        <SwitchRow
          icon="basket-outline"
          label={t('product.available')}
          value={!isMissing}
          onChange={isAvailable => mutation.mutate({ agent, isMissing: !isAvailable, caseId })}
        />
        {isMissing && (
          <AppText size="secondary" color="muted" className="pb-3">
            {t('product.missingHint')}
          </AppText>
        )}
      </Panel>
      {mutation.isError && <SaveErrorNotice />}
    </>
  );
}
