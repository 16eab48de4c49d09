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
        title={t('firstAction.labelTitle')}
        subtitle={t('firstAction.labelText')}
      />
      <InfoRow
        leading={<IconTile icon="warning-outline" color="warning" />}
        title={t('firstAction.mixTitle')}
        subtitle={t('firstAction.mixText')}
      />
    </Panel>
  );
}
