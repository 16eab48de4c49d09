import { getLocales, uses24HourClock } from 'react-native-localize';
import type { LocaleSource } from '@/interfaces/locale.interface';

export const localeSource: LocaleSource = { getLocales, uses24HourClock };
