export const QUESTION_COUNTS = [5, 10, 20, 50] as const;
/** Null turns the timer off. */
export const SECONDS_PER_QUESTION = [10, 20, 30, null] as const;
export const QUESTION_TYPES = ['zh-en', 'en-zh', 'audio'] as const;

export type QuestionType = (typeof QUESTION_TYPES)[number];

export const QUESTION_TYPE_NAMES: Record<QuestionType, string> = {
  'zh-en': 'Chinese→English',
  'en-zh': 'English→Chinese',
  audio: 'Audio→meaning',
};

export interface QuizOptions {
  questionCount: number;
  secondsPerQuestion: number | null;
  questionType: QuestionType;
}
