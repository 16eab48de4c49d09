import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common/SegmentedControl';

interface AgeControlProps {
  fresh: boolean;
  onChange: (fresh: boolean) => void;
}

function AgeControlComponent({ fresh, onChange }: AgeControlProps) {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('triage.freshOption') },
    { value: false, label: t('condition.old') },
  ];
  return (
    <SegmentedControl label={t('triage.age')} options={options} value={fresh} onChange={onChange} />
  );
}

export const AgeControl = memo(AgeControlComponent);
