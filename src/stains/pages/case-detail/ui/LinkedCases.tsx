import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { CaseStatusPill } from '@/stains/components/CaseStatusPill';
import { useCase } from '@/stains/hooks/cases/useCase';
import { useNextCaseId } from '@/stains/hooks/cases/useNextCaseId';
import { useDayFormatter } from '@/stains/hooks/device/useDayFormatter';
import type { Case } from '@/stains/interfaces/case.interface';

interface LinkedCaseRowProps {
  caseId: string;
  direction: 'previous' | 'next';
  /** Of the open case. "Tapped by mistake" links two cases of one attempt. */
  attemptNumber: number;
}

/** Renders nothing for a case that is deleted or unreadable. */
function LinkedCaseRow({ caseId, direction, attemptNumber }: LinkedCaseRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useDayFormatter();
  const { data } = useCase(caseId);
  if (!data || data === 'unreadable') {
    return null;
  }
  const { stainCase } = data;
  const linkKind = stainCase.attemptNumber === attemptNumber ? 'sameAttempt' : 'otherAttempt';
  return (
    <ListRow
      leading={<IconTile icon={direction === 'previous' ? 'arrow-back' : 'arrow-forward'} />}
      title={t(`caseDetail.links.${linkKind}.${direction}`)}
      subtitle={formatDay(new Date(stainCase.createdAt), 'shortDay')}
      badge={<CaseStatusPill state={stainCase.state} outcome={stainCase.outcome} timer={null} />}
      onPress={() => navigation.dispatch(StackActions.replace('CaseDetail', { caseId }))}
    />
  );
}

export function LinkedCases({ stainCase }: { stainCase: Case }) {
  const { id, previousCaseId, attemptNumber } = stainCase;
  const { data: nextCaseId } = useNextCaseId(id);
  return (
    <>
      {previousCaseId && (
        <LinkedCaseRow caseId={previousCaseId} direction="previous" attemptNumber={attemptNumber} />
      )}
      {nextCaseId && (
        <LinkedCaseRow caseId={nextCaseId} direction="next" attemptNumber={attemptNumber} />
      )}
    </>
  );
}
