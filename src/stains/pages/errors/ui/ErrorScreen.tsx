import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { LogoMark } from '@/components/ui/LogoMark';
import { SwatchMessage } from '@/stains/components/SwatchMessage';

interface ErrorScreenProps {
  title: string;
  text: string;
  /** The buttons of the footer. */
  children: ReactNode;
}

export function ErrorScreen({ title, text, children }: ErrorScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader leading={<LogoMark size={30} />} title={t('app.name')} titleSize="title" />
      <ScreenScroll>
        <SwatchMessage icon="alert-circle" title={title} text={text} />
      </ScreenScroll>
      <ActionFooter>{children}</ActionFooter>
    </Screen>
  );
}
