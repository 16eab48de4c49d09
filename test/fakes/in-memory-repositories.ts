import { MAX_CASE_COUNT } from '@/constants/limits';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Favourite } from '@/stains/interfaces/favourite.interface';
import type { CaseRepository, Repositories } from '@/stains/interfaces/repository.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { PROGRESS_COLUMNS, summarizeCase } from '@/stains/repository/case-row';
import { listFields } from '@/stains/repository/column-map';
import { isFinalState } from '@/stains/rules/case-transition.rule';
import { DEFAULT_PREFERENCES } from '@/stains/rules/preferences.rule';

function pickProgress(stainCase: Case): Partial<Case> {
  return Object.fromEntries(listFields(PROGRESS_COLUMNS).map(field => [field, stainCase[field]]));
}

function createCaseRepository(
  cases: Map<string, Case>,
  timers: Map<string, Timer>
): CaseRepository {
  function listOldestFirst(): Case[] {
    return [...cases.values()].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  }

  function listFinalCases(): Case[] {
    return listOldestFirst().filter(({ state }) => isFinalState(state));
  }

  function updateCase(caseId: string, change: Partial<Case>): void {
    const storedCase = cases.get(caseId);
    if (storedCase) {
      cases.set(caseId, { ...storedCase, ...change });
    }
  }

  function updateProgress(stainCase: Case, timer: Timer | null): void {
    updateCase(stainCase.id, pickProgress(stainCase));
    if (timer === null) {
      timers.delete(stainCase.id);
    } else {
      timers.set(stainCase.id, timer);
    }
  }

  function deleteCase(caseId: string): void {
    const previousCaseId = cases.get(caseId)?.previousCaseId ?? null;
    [...cases.values()]
      .filter(stainCase => stainCase.previousCaseId === caseId)
      .forEach(nextCase => cases.set(nextCase.id, { ...nextCase, previousCaseId }));
    cases.delete(caseId);
    timers.delete(caseId);
  }

  return {
    findCase: async caseId => cases.get(caseId) ?? null,
    listCaseSummaries: async ({ state, requiresStartedSoak, limit, offset }) =>
      listOldestFirst()
        .reverse()
        .filter(stainCase => state === null || stainCase.state === state)
        .filter(({ id }) => !requiresStartedSoak || timers.get(id)?.soakStartedAt)
        .slice(offset, offset + limit)
        .map(stainCase => summarizeCase(stainCase, timers.get(stainCase.id) ?? null)),
    findNextCaseId: async caseId =>
      [...cases.values()].filter(({ previousCaseId }) => previousCaseId === caseId).at(-1)?.id ??
      null,
    countCases: async () => cases.size,
    listOldestFinalCaseIds: async limit =>
      listFinalCases()
        .slice(0, limit)
        .map(({ id }) => id),
    listPhotoFileNames: async () => [...cases.values()].flatMap(({ photoUri }) => photoUri ?? []),
    listAwayReminderCaseIds: async () =>
      [...cases.values()]
        .filter(({ awayReminderAt }) => awayReminderAt !== null)
        .map(({ id }) => id),
    async insertCase(stainCase, { deletedCaseId, stoppedCase, timer } = {}) {
      if (deletedCaseId) {
        deleteCase(deletedCaseId);
      }
      if (cases.size >= MAX_CASE_COUNT) {
        return 'limit_reached';
      }
      if (cases.has(stainCase.id)) {
        throw new Error(`Duplicate case: id=${stainCase.id}`);
      }
      cases.set(stainCase.id, stainCase);
      if (stoppedCase) {
        updateProgress(stoppedCase, null);
      }
      if (timer) {
        timers.set(stainCase.id, timer);
      }
      return 'created';
    },
    updateProgress: async (stainCase, timer) => updateProgress(stainCase, timer),
    updateNote: async ({ id, note, updatedAt }) => updateCase(id, { note, updatedAt }),
    updatePhoto: async ({ id, photoUri, updatedAt }) => updateCase(id, { photoUri, updatedAt }),
    async deleteCases(caseIds) {
      const deletedCases = caseIds.flatMap(caseId => cases.get(caseId) ?? []);
      caseIds.forEach(deleteCase);
      return deletedCases.map(({ id, photoUri }) => ({ id, photoUri }));
    },
  };
}

export function createInMemoryRepositories(): Repositories {
  const cases = new Map<string, Case>();
  const timers = new Map<string, Timer>();
  const favourites = new Map<string, Favourite>();
  const caseRepository = createCaseRepository(cases, timers);
  let preferences = DEFAULT_PREFERENCES;

  async function deleteAllRows(): Promise<void> {
    cases.clear();
    timers.clear();
    favourites.clear();
    preferences = DEFAULT_PREFERENCES;
  }

  return {
    cases: caseRepository,
    timers: {
      findTimer: async caseId => timers.get(caseId) ?? null,
      listRunningTimers: async () =>
        [...timers.values()].filter(
          timer => timer.running && cases.get(timer.caseId)?.state === 'in_progress'
        ),
      async saveTimer(timer) {
        timers.set(timer.caseId, timer);
      },
    },
    favourites: {
      listFavourites: async () =>
        [...favourites.values()]
          .sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt))
          .reverse(),
      listFavouriteStainIds: async () => [
        ...new Set([...favourites.values()].flatMap(({ draft }) => draft.stainId ?? [])),
      ],
      hasFavourite: async guideId => favourites.has(guideId),
      countFavourites: async () => favourites.size,
      async insertFavourite(favourite) {
        if (!favourites.has(favourite.guideId)) {
          favourites.set(favourite.guideId, favourite);
        }
      },
      async deleteFavourite(guideId) {
        favourites.delete(guideId);
      },
    },
    preferences: {
      getPreferences: async () => preferences,
      async saveMissingAgents(missingAgents, refit) {
        preferences = { ...preferences, missingAgents };
        if (refit) {
          await caseRepository.updateProgress(refit.stainCase, refit.timer);
        }
      },
      async saveUnitSystem(unitSystem) {
        preferences = { ...preferences, unitSystem };
      },
    },
    maintenance: {
      deleteAllRows,
      compactDatabase: async () => undefined,
      deleteDatabase: deleteAllRows,
    },
  };
}
