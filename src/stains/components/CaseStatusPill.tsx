import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/common/StatusPill';
import type { Tone } from '@/components/common/tone';
import { formatCountdown } from '@/helpers/date.helper';
import { useClockValue } from '@/stains/hooks/device/useClockValue';
import type { CaseState, CaseSummary, Outcome } from '@/stains/interfaces/case.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { getRemainingSeconds } from '@/stains/rules/timer.rule';

const TONES: Record<CaseState | Outcome, Tone> = {
  triage: 'muted',
  paused: 'warning',
  in_progress: 'info',
  completed: 'success',
  stopped: 'danger',
  removed: 'success',
  improved: 'success',
  unchanged: 'muted',
  worse: 'danger',
};

function TimerPill({ timer }: { timer: Timer }) {
  const { t } = useTranslation();
  const remainingSeconds = useClockValue(timer, now => getRemainingSeconds(timer, now));
  if (remainingSeconds === 0) {
    return <StatusPill tone="warning" icon="alarm" label={t('timer.ready')} />;
  }
  return <StatusPill tone="info" icon="timer-outline" label={formatCountdown(remainingSeconds)} />;
}

export function CaseStatusPill({
  state,
  outcome,
  timer,
  isStopUndone,
}: Pick<CaseSummary, 'state' | 'outcome' | 'timer'> & { isStopUndone?: boolean }) {
  const { t } = useTranslation();
  if (isStopUndone) {
    return <StatusPill tone="muted" label={t('history.stopUndone')} />;
  }
  if (timer?.running) {
    return <TimerPill timer={timer} />;
  }
  const label = outcome === null ? t(`states.${state}`) : t(`outcomes.${outcome}`);
  return <StatusPill tone={TONES[outcome ?? state]} label={label} />;
}
