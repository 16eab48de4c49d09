import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { InfoRow } from '@/components/common/InfoRow';
import { Panel } from '@/components/common/Panel';

export function SafetyPanel() {
  const { t } = useTranslation();
  return (
    <Panel className="gap-3 p-4">
      <InfoRow
        leading={<IconTile icon="pricetag-outline" />}
        title={t('immediateAction.labelTitle')}
        subtitle={t('immediateAction.labelText')}
      />
      <InfoRow
        leading={<IconTile icon="warning-outline" color="warning" />}
        title={t('immediateAction.mixTitle')}
        subtitle={t('immediateAction.mixText')}
      />
    </Panel>
  );
}
