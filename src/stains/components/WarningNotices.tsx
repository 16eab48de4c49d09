import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import type { WarningCode } from '@/stains/interfaces/codes.interface';

/** A lower priority is shown first: dangers to people precede dangers to the item. */
const WARNING_STYLES: Record<WarningCode, { icon: IconName; priority: number }> = {
  rinse_first: { icon: 'water-outline', priority: 0 },
  dryer_ignition: { icon: 'flame-outline', priority: 1 },
  no_heat_drying: { icon: 'thermometer-outline', priority: 2 },
};

export function WarningNotices({ warnings }: { warnings: WarningCode[] }) {
  const { t } = useTranslation();
  return [...warnings]
    .sort((first, second) => WARNING_STYLES[first].priority - WARNING_STYLES[second].priority)
    .map(code => (
      <Notice
        key={code}
        tone="warning"
        icon={WARNING_STYLES[code].icon}
        text={t(`warnings.${code}`)}
      />
    ));
}
