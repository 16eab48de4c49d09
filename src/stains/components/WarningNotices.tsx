import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import type { WarningCode } from '@/stains/interfaces/codes.interface';

const WARNING_ICONS: Record<WarningCode, IconName> = {
  no_heat_drying: 'thermometer-outline',
  rinse_first: 'water-outline',
  dryer_ignition: 'flame-outline',
};

export function WarningNotices({ warnings }: { warnings: WarningCode[] }) {
  const { t } = useTranslation();
  return warnings.map(code => (
    <Notice key={code} tone="warning" icon={WARNING_ICONS[code]} text={t(`warnings.${code}`)} />
  ));
}
