import type { Repositories } from '@/stains/interfaces/repository.interface';
import { defineCaseTests } from './case-contract';
import { defineCaseListTests } from './case-list-contract';
import { defineFavouriteTests } from './favourite-contract';
import { defineLinkedInsertTests } from './linked-insert-contract';
import { defineMaintenanceTests } from './maintenance-contract';
import { definePreferenceTests } from './preference-contract';
import { defineTimerTests } from './timer-contract';

/** Defines the tests that every implementation must pass. createRepositories returns empty ones. */
export function defineContractTests(createRepositories: () => Promise<Repositories>): void {
  describe('CaseRepository', () => defineCaseTests(createRepositories));
  describe('CaseRepository lists', () => defineCaseListTests(createRepositories));
  describe('insertCase with options', () => defineLinkedInsertTests(createRepositories));
  describe('TimerRepository', () => defineTimerTests(createRepositories));
  describe('FavouriteRepository', () => defineFavouriteTests(createRepositories));
  describe('PreferenceRepository', () => definePreferenceTests(createRepositories));
  describe('MaintenanceRepository', () => defineMaintenanceTests(createRepositories));
}
