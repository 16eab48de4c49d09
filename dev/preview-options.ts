import { CLEANING_AGENTS, type CleaningAgent } from '@/stains/interfaces/codes.interface';

const DENIALS = ['notifications', 'alarms', 'photos'] as const;
const FAULTS = [
  'content',
  'database',
  'write',
  'row',
  'paging',
  'slow_device',
  'render',
  'camera',
  'disk',
  'photo_file',
  'update',
] as const;

export interface PreviewOptions {
  languageCode: string;
  countryCode?: string;
  sampleCaseCount: number;
  timerCount: number;
  favouriteCount: number;
  missingAgents: CleaningAgent[];
  fontScale: number;
  /** The case whose reminder was tapped to launch the app. */
  tappedCaseId: string | null;
  denials: (typeof DENIALS)[number][];
  faults: (typeof FAULTS)[number][];
}

/** The URL parameters are listed in docs/development.md. */
export function parsePreviewOptions(search: string): PreviewOptions {
  const parameters = new URLSearchParams(search);
  return {
    languageCode: parameters.get('lang') ?? navigator.language,
    countryCode: parameters.get('region') ?? undefined,
    sampleCaseCount: Number(parameters.get('sample') ?? 0),
    timerCount: Number(parameters.get('timers') ?? 0),
    favouriteCount: Number(parameters.get('favourites') ?? 0),
    missingAgents: CLEANING_AGENTS.filter(agent => parameters.getAll('missing').includes(agent)),
    fontScale: Number(parameters.get('fontScale') ?? 1),
    tappedCaseId: parameters.get('tap'),
    denials: DENIALS.filter(denial => parameters.getAll('deny').includes(denial)),
    faults: FAULTS.filter(fault => parameters.getAll('fault').includes(fault)),
  };
}
