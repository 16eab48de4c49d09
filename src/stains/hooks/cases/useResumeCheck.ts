import { useCallback, useState } from 'react';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { useServices } from '@/stains/providers/ServicesProvider';
import { getResumeCheck, type ResumeCheck } from '@/stains/rules/resume.rule';
import { useForegroundListener } from '../device/useForegroundListener';

/** Measures idle time up to the mount or the last foreground, never while the user is reading. */
export function useResumeCheck(stainCase: Case, timer: Timer | null): ResumeCheck | null {
  const { clock } = useServices();
  const [resumedAt, setResumedAt] = useState(() => clock.getNow());
  useForegroundListener(useCallback(() => setResumedAt(clock.getNow()), [clock]));
  return getResumeCheck(useContent(), stainCase, timer, resumedAt);
}
