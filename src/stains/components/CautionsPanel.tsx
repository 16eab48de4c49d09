import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { useLanguage } from '@/i18n/useLanguage';
import type { LocalText } from '@/interfaces/locale.interface';
import { BulletRow, type BulletColor } from './BulletRow';

interface CautionsPanelProps {
  title: string;
  color: BulletColor;
  cautions: LocalText[];
}

export function CautionsPanel({ title, color, cautions }: CautionsPanelProps) {
  const language = useLanguage();
  if (cautions.length === 0) {
    return null;
  }
  return (
    <Panel className="gap-2.5 p-4">
      <Overline color={color} text={title} />
      {cautions.map(caution => (
        <BulletRow key={caution.en} color={color} text={caution[language]} />
      ))}
    </Panel>
  );
}
