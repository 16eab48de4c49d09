import type { Case, CaseState, CaseSummary } from './case.interface';
import type { Favourite } from './favourite.interface';
import type { Timer } from './timer.interface';

export interface CaseQuery {
  /** Null matches every state. */
  state: CaseState | null;
  limit: number;
  offset: number;
}

interface CaseCounts {
  totalCount: number;
  /** Cases whose state is 'completed' or 'stopped'. */
  finalCount: number;
}

/** What deleting a case needs in order to remove its reminder and photo file. */
export type CaseReference = Pick<Case, 'id' | 'photoUri'>;

export interface CaseRepository {
  findCase(caseId: string): Promise<Case | null>;
  /** Newest first. */
  listCaseSummaries(query: CaseQuery): Promise<CaseSummary[]>;
  /** True when a case has caseId as its previousCaseId. */
  hasLaterAttempt(caseId: string): Promise<boolean>;
  countCases(): Promise<CaseCounts>;
  /** Oldest first. */
  listOldestFinalCases(limit: number): Promise<CaseReference[]>;
  /** The photo files that a case references. */
  listPhotoFileNames(): Promise<string[]>;
  /** Counts and inserts atomically. Inserts nothing when MAX_CASE_COUNT cases exist. */
  insertCase(stainCase: Case): Promise<'created' | 'limit_reached'>;
  /**
   * Stores the state, guide and progress of stainCase together with its timer; null deletes the
   * timer. The answers, note and photo are not written.
   */
  updateProgress(stainCase: Case, timer: Timer | null): Promise<void>;
  updateNote(change: Pick<Case, 'id' | 'note' | 'updatedAt'>): Promise<void>;
  updatePhoto(change: Pick<Case, 'id' | 'photoUri' | 'updatedAt'>): Promise<void>;
  /** Deletes the cases and their timers in one transaction. */
  deleteCases(caseIds: string[]): Promise<void>;
}

export interface TimerRepository {
  findTimer(caseId: string): Promise<Timer | null>;
  listRunningTimers(): Promise<Timer[]>;
  /** Replaces the timer of timer.caseId without changing the case. */
  saveTimer(timer: Timer): Promise<void>;
}

export interface FavouriteRepository {
  /** Newest first. */
  listFavourites(): Promise<Favourite[]>;
  /** Keeps the stored addedAt when favourite.guideId is already a favourite. */
  insertFavourite(favourite: Favourite): Promise<void>;
  deleteFavourite(guideId: string): Promise<void>;
}

export interface MaintenanceRepository {
  /** Deletes every case, timer and favourite in one transaction. */
  deleteAllRows(): Promise<void>;
  /** Rewrites the database file without its free pages and empties the write-ahead log. */
  compactDatabase(): Promise<void>;
  /** Deletes the database file without reading it. The next call opens a new, empty database. */
  deleteDatabase(): Promise<void>;
}

/**
 * The first call of any method opens and migrates the database. If that fails the call rejects,
 * and the next call tries again.
 */
export interface Repositories {
  cases: CaseRepository;
  timers: TimerRepository;
  favourites: FavouriteRepository;
  maintenance: MaintenanceRepository;
}
