import type { Case, CaseState, CaseSummary } from './case.interface';
import type { CleaningAgent } from './codes.interface';
import type { Favourite } from './favourite.interface';
import type { UnitSystem } from './guide.interface';
import type { Preferences } from './preferences.interface';
import type { Timer } from './timer.interface';

export interface CaseQuery {
  /** Null matches every state. */
  state: CaseState | null;
  /** True selects only the cases whose stored timer has soakStartedAt. */
  requiresStartedSoak?: boolean;
  limit: number;
  offset: number;
}

/** What deleting a case needs in order to remove its reminder and photo file. */
export type CaseReference = Pick<Case, 'id' | 'photoUri'>;

/** The fields that a transition can change. */
export type CaseProgress = Pick<
  Case,
  | 'updatedAt'
  | 'lastActiveAt'
  | 'state'
  | 'guideId'
  | 'guide'
  | 'warnings'
  | 'currentStepIndex'
  | 'log'
  | 'missingAgents'
  | 'checkedSupplyIds'
  | 'awayReminderAt'
  | 'humanExposure'
  | 'spotTest'
  | 'stopReason'
  | 'outcome'
>;

export interface InsertCaseOptions {
  /** Deleted with its timer before the cases are counted. */
  deletedCaseId?: string;
  /** Stored as by updateProgress(stoppedCase, null). */
  stoppedCase?: Case;
  /** The timer of the new case. */
  timer?: Timer | null;
}

/** A case whose row or timer row is invalid. It can only be deleted. */
interface UnreadableCase {
  id: string;
  state: 'unreadable';
}

export type CaseListItem = CaseSummary | UnreadableCase;

export interface CaseRepository {
  /** Rejects with InvalidRowError when the row is invalid. */
  findCase(caseId: string): Promise<Case | null>;
  /** Newest first. */
  listCaseSummaries(query: CaseQuery): Promise<CaseListItem[]>;
  /** The newest case that has caseId as its previousCaseId, or null. */
  findNextCaseId(caseId: string): Promise<string | null>;
  countCases(): Promise<number>;
  /** Oldest first. */
  listOldestFinalCaseIds(limit: number): Promise<string[]>;
  /** The photo files that a case references, including an unreadable case. */
  listPhotoFileNames(): Promise<string[]>;
  /** The cases whose awayReminderAt is not null. */
  listAwayReminderCaseIds(): Promise<string[]>;
  /** One transaction. Writes nothing when MAX_CASE_COUNT cases exist besides deletedCaseId. */
  insertCase(stainCase: Case, options?: InsertCaseOptions): Promise<'created' | 'limit_reached'>;
  /** Stores the CaseProgress of stainCase together with its timer; null deletes the timer. */
  updateProgress(stainCase: Case, timer: Timer | null): Promise<void>;
  updateNote(change: Pick<Case, 'id' | 'note' | 'updatedAt'>): Promise<void>;
  updatePhoto(change: Pick<Case, 'id' | 'photoUri' | 'updatedAt'>): Promise<void>;
  /** Deletes the cases and their timers in one transaction. Resolves to those that existed. */
  deleteCases(caseIds: string[]): Promise<CaseReference[]>;
}

export interface TimerRepository {
  /** Rejects with InvalidRowError when the row is invalid. */
  findTimer(caseId: string): Promise<Timer | null>;
  /** Omits invalid rows and the timers of cases that are not in progress. */
  listRunningTimers(): Promise<Timer[]>;
  /** Replaces the timer of timer.caseId without changing the case. */
  saveTimer(timer: Timer): Promise<void>;
}

export interface FavouriteRepository {
  /** Newest first. */
  listFavourites(): Promise<Favourite[]>;
  /** Each stain that has at least one favourite, once. */
  listFavouriteStainIds(): Promise<string[]>;
  hasFavourite(guideId: string): Promise<boolean>;
  countFavourites(): Promise<number>;
  /** Keeps the stored addedAt when favourite.guideId is already a favourite. */
  insertFavourite(favourite: Favourite): Promise<void>;
  deleteFavourite(guideId: string): Promise<void>;
}

export interface PreferenceRepository {
  /** A preference whose row is absent or invalid has its default value. */
  getPreferences(): Promise<Preferences>;
  /** Stores refit, as updateProgress does, in the same transaction. */
  saveMissingAgents(
    missingAgents: CleaningAgent[],
    refit?: { stainCase: Case; timer: Timer | null }
  ): Promise<void>;
  saveUnitSystem(unitSystem: UnitSystem | null): Promise<void>;
}

export interface MaintenanceRepository {
  /** Deletes every case, timer, favourite and preference in one transaction. */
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
  preferences: PreferenceRepository;
  maintenance: MaintenanceRepository;
}
