import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { useLanguage } from '@/i18n/useLanguage';
import type { Case } from '@/stains/interfaces/case.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { getCareLabelResult } from '@/stains/rules/care-label.rule';

const RESULT_STYLES = {
  stop: { tone: 'danger', icon: 'hand-left-outline' },
  guide: { tone: 'accent', icon: 'checkmark-circle-outline' },
  open: { tone: 'info', icon: 'pricetag-outline' },
} as const;

interface CareLabelResultNoticeProps {
  /** The result of useUnsavedCase. */
  unsavedCase: Case;
  isTitleOnly?: boolean;
}

export function CareLabelResultNotice({
  unsavedCase,
  isTitleOnly = false,
}: CareLabelResultNoticeProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { kind, reason } = getCareLabelResult(useContent(), unsavedCase);
  const title = t(`careLabel.results.${kind}`);
  if (isTitleOnly) {
    return (
      <AppText size="label" weight="semibold" color={RESULT_STYLES[kind].tone}>
        {title}
      </AppText>
    );
  }
  return (
    <Notice
      {...RESULT_STYLES[kind]}
      title={title}
      text={t(`careLabel.reasons.${reason}`, { stain: unsavedCase.stainTitles[language] })}
    />
  );
}
