import { loadContent } from '@/stains/content/load-content';
import type { Services } from '@/stains/interfaces/services.interface';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';

export type TestServices = FakeServices;

// Validated once instead of at each launch.
const contentResult = loadContent();

/** The bundled content on a fake device. The fakes' test controls are under `fakes`. */
export function createTestServices(overrides: Partial<Services> = {}): TestServices {
  return createFakeServices({ loadContent: () => contentResult, ...overrides });
}
