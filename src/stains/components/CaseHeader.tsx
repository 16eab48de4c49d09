import { useTranslation } from 'react-i18next';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/layout/ScreenHeader';
import { useLanguage } from '@/i18n/useLanguage';
import type { LocalText } from '@/interfaces/locale.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { formatItemLabel } from '@/stains/rules/item-label.rule';
import { BackButton } from './BackButton';

interface CaseHeaderProps extends Pick<ScreenHeaderProps, 'aboveHero' | 'trailing' | 'children'> {
  stainTitles: LocalText;
  draft: TriageDraft;
  backVariant?: 'back' | 'close';
}

export function CaseHeader({ stainTitles, draft, backVariant, ...headerProps }: CaseHeaderProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ScreenHeader
      leading={<BackButton variant={backVariant} />}
      title={stainTitles[language]}
      subtitle={formatItemLabel(t, draft) ?? undefined}
      {...headerProps}
    />
  );
}
