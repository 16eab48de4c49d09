import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { HomeButton } from '@/stains/components/HomeButton';
import { useNextCaseId } from '@/stains/hooks/cases/useNextCaseId';
import { usePreferences } from '@/stains/hooks/preferences/usePreferences';
import type { Case } from '@/stains/interfaces/case.interface';
import { canStartNextAttempt, type OutcomeAdvice } from '@/stains/rules/outcome-advice.rule';
import { NextAttemptButton } from './NextAttemptButton';

export function ResultFooter({ stainCase, advice }: { stainCase: Case; advice: OutcomeAdvice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: nextCaseId } = useNextCaseId(stainCase.id);
  const { missingAgents } = usePreferences().data ?? stainCase;
  // Once nextCaseId exists, the log of stainCase no longer describes what is on the fabric.
  const offersNextAttempt = nextCaseId === null && canStartNextAttempt(advice, missingAgents);

  return (
    <ActionFooter>
      {offersNextAttempt && <NextAttemptButton stainCase={stainCase} />}
      {nextCaseId && (
        <ActionButton
          variant="outline"
          label={t('result.openNextAttempt')}
          onPress={() =>
            navigation.dispatch(StackActions.replace('CaseFlow', { caseId: nextCaseId }))
          }
        />
      )}
      <HomeButton variant={offersNextAttempt ? 'plain' : 'primary'} />
    </ActionFooter>
  );
}
