import { DICTIONARY_TOURS } from './dictionaryTours';
import { SETTINGS_TOURS } from './settingsTours';
import { STUDY_TOURS } from './studyTours';

/** Each tour starts from a new install and calls `visit(name)` in every state that it reaches. */
export const TOURS = { ...DICTIONARY_TOURS, ...STUDY_TOURS, ...SETTINGS_TOURS };

/** The upgrade tour cuts a download and damages the pack. */
export const TOUR_ERROR_PATTERNS = { upgrade: /ERR_FAILED|DamagedPackError/ };

/** Longer than the search delay and any animation. */
export const SETTLE_MS = 600;
