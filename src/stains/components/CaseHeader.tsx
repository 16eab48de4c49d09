import { useTranslation } from 'react-i18next';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/layout/ScreenHeader';
import { useLanguage } from '@/i18n/useLanguage';
import type { LocalText } from '@/interfaces/locale.interface';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import { BackButton } from './BackButton';

interface CaseHeaderProps extends Pick<ScreenHeaderProps, 'aboveHero' | 'trailing' | 'children'> {
  stainTitles: LocalText;
  material: MaterialCode;
  backVariant?: 'back' | 'close';
}

export function CaseHeader({
  stainTitles,
  material,
  backVariant,
  ...headerProps
}: CaseHeaderProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ScreenHeader
      leading={<BackButton variant={backVariant} />}
      title={stainTitles[language]}
      subtitle={t(`materials.${material}`)}
      {...headerProps}
    />
  );
}
