import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useCase } from '@/stains/hooks/cases/useCase';
import { useSaveForLater } from '@/stains/hooks/cases/useSaveForLater';
import { useNotificationStatus } from '@/stains/hooks/device/useNotificationStatus';
import { useTimeFormatter } from '@/stains/hooks/device/useTimeFormatter';
import { useSetAwayReminder } from '@/stains/hooks/timers/useSetAwayReminder';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { useServices } from '@/stains/providers/ServicesProvider';
import { canSaveForLater } from '@/stains/rules/away-advice.rule';
import { canSetAwayReminder, findAwayReminderTime } from '@/stains/rules/reminder.rule';
import { LateReminderNotice } from '../LateReminderNotice';
import { SaveErrorNotice } from '../SaveErrorNotice';
import { SystemSettingsButton } from '../SystemSettingsButton';
import { ReminderTimePicker } from './ReminderTimePicker';

function ScheduledReminder({ fireAt, onCancel }: { fireAt: Date; onCancel: () => void }) {
  const { t } = useTranslation();
  const text = t('away.reminderSet', { time: useTimeFormatter()(fireAt) });
  const { data: notificationStatus } = useNotificationStatus();
  useAnnouncement(text);
  return (
    <>
      <Notice tone="success" icon="notifications" text={text} />
      {notificationStatus?.exactAlarmsAllowed === false && <LateReminderNotice />}
      <ActionButton
        variant="plain"
        size="small"
        label={t('away.cancelReminder')}
        onPress={onCancel}
      />
    </>
  );
}

interface AwayReminderProps {
  caseId: string;
  /** Set when the reminder should create a case, or replace the one that it created. */
  newCaseDraft: TriageDraft | null;
  onCaseIdChange: (caseId: string) => void;
}

/** Renders nothing unless the reminder could open a case whose guide can start. */
export function AwayReminder({ caseId, newCaseDraft, onCaseIdChange }: AwayReminderProps) {
  const { t } = useTranslation();
  const content = useContent();
  const { clock, generateId } = useServices();
  const { data } = useCase(caseId);
  const permission = useNotificationStatus().data?.permission;
  const reminderMutation = useSetAwayReminder();
  const saveMutation = useSaveForLater();
  const stainCase = data && data !== 'unreadable' ? data.stainCase : null;
  const isAvailable = stainCase
    ? canSetAwayReminder(stainCase)
    : newCaseDraft !== null && canSaveForLater(content, newCaseDraft);
  if (!isAvailable) {
    return null;
  }

  const scheduledTime = stainCase && findAwayReminderTime(stainCase, clock.getNow());
  const result = newCaseDraft ? saveMutation.data : reminderMutation.data;
  const isRevoked = scheduledTime !== null && permission === 'denied';
  const isDenied = isRevoked || (result === 'denied' && permission !== 'granted');

  function setReminder(fireAt: Date) {
    if (newCaseDraft) {
      // The answers of a stored case never change, and newCaseDraft may have.
      const newCaseId = stainCase ? generateId() : caseId;
      saveMutation.mutate({
        caseId: newCaseId,
        draft: newCaseDraft,
        fireAt,
        replacedCaseId: stainCase?.id,
      });
      onCaseIdChange(newCaseId);
    } else {
      reminderMutation.mutate({ caseId, fireAt });
    }
  }

  if (isDenied) {
    return (
      <ErrorNotice text={t('away.denied')}>
        <SystemSettingsButton />
      </ErrorNotice>
    );
  }
  return (
    <>
      {(reminderMutation.isError || saveMutation.isError) && <SaveErrorNotice />}
      {result === 'schedule_failed' && <ErrorNotice text={t('away.failed')} />}
      {result === 'limit_reached' && <ErrorNotice text={t('caseDetail.limitReached')} />}
      {scheduledTime ? (
        <ScheduledReminder
          fireAt={scheduledTime}
          onCancel={() => reminderMutation.mutate({ caseId, fireAt: null })}
        />
      ) : (
        <ReminderTimePicker onConfirm={setReminder} />
      )}
    </>
  );
}
