import { MAX_CASE_COUNT } from '@/constants/limits';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Favourite } from '@/stains/interfaces/favourite.interface';
import type { Preferences } from '@/stains/interfaces/preferences.interface';
import type { Repositories } from '@/stains/interfaces/repository.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { getFavouriteGuideId } from '@/stains/rules/favourite.rule';
import { START_TIME } from '../fakes/fake-clock';
import { buildTriageDraft } from '../support/case-builders';

/** Every row, newest first. */
export interface StoredData {
  cases: Case[];
  timers: Timer[];
  favourites: Favourite[];
  preferences: Preferences;
}

export const EMPTY_DATA: StoredData = {
  cases: [],
  timers: [],
  favourites: [],
  preferences: { missingAgents: [], unitSystem: null },
};

/** Coffee on cotton, unless answers says otherwise. */
export function buildFavourite(
  answers: Partial<TriageDraft> = {},
  addedAt = START_TIME
): Favourite {
  const draft = buildTriageDraft(answers);
  return { guideId: getFavouriteGuideId(draft), draft, addedAt };
}

export async function readStoredData({
  cases,
  timers,
  favourites,
  preferences,
}: Repositories): Promise<StoredData> {
  const summaries = await cases.listCaseSummaries({
    state: null,
    limit: MAX_CASE_COUNT,
    offset: 0,
  });
  const stainCases = await Promise.all(summaries.map(({ id }) => cases.findCase(id)));
  const storedTimers = await Promise.all(summaries.map(({ id }) => timers.findTimer(id)));
  return {
    cases: stainCases.filter(stainCase => stainCase !== null),
    timers: storedTimers.filter(timer => timer !== null),
    favourites: await favourites.listFavourites(),
    preferences: await preferences.getPreferences(),
  };
}

export async function insertCases({ cases }: Repositories, stainCases: Case[]): Promise<void> {
  for (const stainCase of stainCases) {
    await cases.insertCase(stainCase);
  }
}
