import type { Case, CaseState, CaseSummary } from './case.interface';
import type { Favourite } from './favourite.interface';
import type { Timer } from './timer.interface';

export interface CaseQuery {
  /** Null matches every state. */
  state: CaseState | null;
  limit: number;
  offset: number;
}

export interface CaseCounts {
  totalCount: number;
  /** Cases whose state is 'completed' or 'stopped'. */
  closedCount: number;
}

export interface CaseRepository {
  findCase(caseId: string): Promise<Case | null>;
  /** Newest first. */
  listCaseSummaries(query: CaseQuery): Promise<CaseSummary[]>;
  countCases(): Promise<CaseCounts>;
}

export interface TimerRepository {
  findTimer(caseId: string): Promise<Timer | null>;
}

export interface FavouriteRepository {
  /** Newest first. */
  listFavourites(): Promise<Favourite[]>;
}

/**
 * The first call of any method opens and migrates the database. If that fails the call rejects,
 * and the next call tries again.
 */
export interface Repositories {
  cases: CaseRepository;
  timers: TimerRepository;
  favourites: FavouriteRepository;
}
