import { MAX_CASE_COUNT } from '@/constants/limits';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Favourite } from '@/stains/interfaces/favourite.interface';
import type { CaseRepository, Repositories } from '@/stains/interfaces/repository.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { summarizeCase } from '@/stains/repository/case-row';
import { isFinalState } from '@/stains/rules/case-transition.rule';

function pickProgress(stainCase: Case): Partial<Case> {
  return {
    updatedAt: stainCase.updatedAt,
    lastActiveAt: stainCase.lastActiveAt,
    state: stainCase.state,
    guideId: stainCase.guideId,
    guide: stainCase.guide,
    usesAlternative: stainCase.usesAlternative,
    warnings: stainCase.warnings,
    currentStepIndex: stainCase.currentStepIndex,
    completedStepIds: stainCase.completedStepIds,
    usedAgents: stainCase.usedAgents,
    spotTest: stainCase.spotTest,
    stopReason: stainCase.stopReason,
    outcome: stainCase.outcome,
  };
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

  return {
    findCase: async caseId => cases.get(caseId) ?? null,
    listCaseSummaries: async ({ state, limit, offset }) =>
      listOldestFirst()
        .reverse()
        .filter(stainCase => state === null || stainCase.state === state)
        .slice(offset, offset + limit)
        .map(stainCase => summarizeCase(stainCase, timers.get(stainCase.id) ?? null)),
    hasLaterAttempt: async caseId =>
      [...cases.values()].some(({ previousCaseId }) => previousCaseId === caseId),
    countCases: async () => cases.size,
    listOldestFinalCaseIds: async limit =>
      listFinalCases()
        .slice(0, limit)
        .map(({ id }) => id),
    listPhotoFileNames: async () => [...cases.values()].flatMap(({ photoUri }) => photoUri ?? []),
    async insertCase(stainCase) {
      if (cases.size >= MAX_CASE_COUNT) {
        return 'limit_reached';
      }
      if (cases.has(stainCase.id)) {
        throw new Error(`Duplicate case: id=${stainCase.id}`);
      }
      cases.set(stainCase.id, stainCase);
      return 'created';
    },
    async updateProgress(stainCase, timer) {
      updateCase(stainCase.id, pickProgress(stainCase));
      if (timer === null) {
        timers.delete(stainCase.id);
      } else {
        timers.set(stainCase.id, timer);
      }
    },
    updateNote: async ({ id, note, updatedAt }) => updateCase(id, { note, updatedAt }),
    updatePhoto: async ({ id, photoUri, updatedAt }) => updateCase(id, { photoUri, updatedAt }),
    async deleteCases(caseIds) {
      const deletedCases = caseIds.flatMap(caseId => cases.get(caseId) ?? []);
      for (const caseId of caseIds) {
        cases.delete(caseId);
        timers.delete(caseId);
      }
      return deletedCases.map(({ id, photoUri }) => ({ id, photoUri }));
    },
  };
}

export function createInMemoryRepositories(): Repositories {
  const cases = new Map<string, Case>();
  const timers = new Map<string, Timer>();
  const favourites = new Map<string, Favourite>();

  async function deleteAllRows(): Promise<void> {
    cases.clear();
    timers.clear();
    favourites.clear();
  }

  return {
    cases: createCaseRepository(cases, timers),
    timers: {
      findTimer: async caseId => timers.get(caseId) ?? null,
      listRunningTimers: async () => [...timers.values()].filter(timer => timer.running),
      async saveTimer(timer) {
        timers.set(timer.caseId, timer);
      },
    },
    favourites: {
      listFavourites: async () =>
        [...favourites.values()]
          .sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt))
          .reverse(),
      async insertFavourite(favourite) {
        if (!favourites.has(favourite.guideId)) {
          favourites.set(favourite.guideId, favourite);
        }
      },
      async deleteFavourite(guideId) {
        favourites.delete(guideId);
      },
    },
    maintenance: {
      deleteAllRows,
      compactDatabase: async () => undefined,
      deleteDatabase: deleteAllRows,
    },
  };
}
