export const STUDY_MODE_IDS = ['simple', 'leitner', 'quiz'] as const;

export type StudyMode = (typeof STUDY_MODE_IDS)[number];

export const STUDY_MODES = {
  simple: {
    name: 'Flashcards Simple',
    detail: 'Every card in order, no schedule',
    icon: 'albums-outline',
    route: 'SimpleFlashcards',
  },
  leitner: {
    name: 'Flashcards Leitner',
    detail: 'Due cards, spaced over five boxes',
    icon: 'file-tray-stacked-outline',
    route: 'LeitnerFlashcards',
  },
  quiz: {
    name: 'Quiz',
    detail: 'Four choices against the clock',
    icon: 'timer-outline',
    route: 'QuizSetup',
  },
} as const satisfies Record<StudyMode, unknown>;
