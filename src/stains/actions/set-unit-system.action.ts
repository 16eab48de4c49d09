import type { UnitSystem } from '@/stains/interfaces/guide.interface';
import type { Services } from '@/stains/interfaces/services.interface';

/** Null follows the device's region. */
export function setUnitSystem(services: Services, unitSystem: UnitSystem | null): Promise<void> {
  return services.writeQueue.enqueue(() =>
    services.repositories.preferences.saveUnitSystem(unitSystem)
  );
}
