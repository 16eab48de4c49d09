import { useServices } from '@/stains/providers/ServicesProvider';

/** Returns press handlers that open a page of the system settings and log a failure. */
export function useSystemSettings() {
  const { systemSettings, logger } = useServices();
  return {
    openAppSettings: () =>
      systemSettings.openAppSettings().catch(error => logger.logError('openAppSettings', error)),
    openAlarmSettings: () =>
      systemSettings
        .openAlarmSettings()
        .catch(error => logger.logError('openAlarmSettings', error)),
  };
}
