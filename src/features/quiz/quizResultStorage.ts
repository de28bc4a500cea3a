import type { Queryable, Transaction } from '@/src/device/database/database';
import { queryJsonArray } from '@/src/device/database/queryJsonArray';

import type { QuestionType } from './quizOptions';

export interface QuizScore {
  id: string;
  questionCount: number;
  correct: number;
  takenAt: number;
}

export interface ChartedQuizScore extends QuizScore {
  /** True for a quiz on the questions that an earlier quiz missed. */
  isRetry: boolean;
}

export interface QuizResult extends QuizScore {
  /** A `StudySource`. */
  source: string;
  type: QuestionType;
  secondsPerQuestion: number | null;
  durationMs: number;
  missedEntryIds: string[];
}

export function getScorePercent({
  correct,
  questionCount,
}: Pick<QuizScore, 'correct' | 'questionCount'>): number {
  return Math.round((correct * 100) / questionCount);
}

/** Oldest first. */
export function readQuizScores(database: Queryable): Promise<ChartedQuizScore[]> {
  return queryJsonArray(
    database,
    `SELECT json_group_array(json_object(
       'id', id, 'questionCount', question_count, 'correct', correct, 'takenAt', taken_at,
       'isRetry', json(iif(source LIKE 'missed:%', 'true', 'false'))
     ) ORDER BY taken_at) AS json FROM quiz_results`,
  );
}

export async function readQuizResult(database: Queryable, id: string): Promise<QuizResult | null> {
  const [row] = await database.query<
    Omit<QuizResult, 'missedEntryIds'> & { missedEntryIds: string }
  >(
    `SELECT id, source, type, question_count AS questionCount, correct, taken_at AS takenAt,
       seconds_per_question AS secondsPerQuestion, duration_ms AS durationMs,
       missed_entry_ids AS missedEntryIds
     FROM quiz_results WHERE id = ?`,
    [id],
  );
  return row ? { ...row, missedEntryIds: JSON.parse(row.missedEntryIds) as string[] } : null;
}

/** Saving the same result again changes nothing. */
export async function saveQuizResult(transaction: Transaction, result: QuizResult): Promise<void> {
  await transaction.run(
    `INSERT OR IGNORE INTO quiz_results (id, source, type, question_count, correct,
       seconds_per_question, duration_ms, taken_at, missed_entry_ids)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      result.id,
      result.source,
      result.type,
      result.questionCount,
      result.correct,
      result.secondsPerQuestion,
      result.durationMs,
      result.takenAt,
      JSON.stringify(result.missedEntryIds),
    ],
  );
}
