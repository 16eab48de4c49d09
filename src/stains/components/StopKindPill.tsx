import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/common/StatusPill';
import type { StopStainEntry } from '@/stains/interfaces/stain.interface';

export function StopKindPill({ stain }: { stain: StopStainEntry }) {
  const { t } = useTranslation();
  const tone = stain.stopKind === 'hazard' ? 'danger' : 'warning';
  return <StatusPill tone={tone} label={t(`library.stopKinds.${stain.stopKind}`)} />;
}
