import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { readCards, saveCard } from '@/src/features/flashcards/cardStorage';
import { readListEntryIds } from '@/src/features/lists/listStorage';

import {
  createDeviceWithList,
  FOOD_IDS,
  openFoodList,
  pressLabel,
  pressText,
  renderApp,
  setAppState,
} from '../support/renderApp';

async function startFlashcards(mode, { storedBox, entryIds = FOOD_IDS } = {}) {
  const device = await openFoodList(entryIds);
  const card = { entryId: '水:shui3', box: storedBox, dueAt: 0, lastReviewedAt: 0, lapses: 1 };
  if (storedBox)
    await act(() => device.database.transact((transaction) => saveCard(transaction, card)));
  await pressText('Flashcards');
  await pressText(`Flashcards ${mode}`);
  return device;
}

async function answerCard(grade) {
  await pressText('Show answer');
  await pressText(grade);
  await screen.findByLabelText('Undo last answer');
}

async function startQuiz(entryIds, questionType = 'Chinese→English') {
  const device = await openFoodList(entryIds);
  await pressText('Quiz');
  await screen.findByText('Question type');
  await pressText(questionType);
  await pressText('Start quiz');
  await screen.findAllByTestId('quiz-choice');
  return device;
}

test('the Source sheet leaves locked entries out of the count of a list', async () => {
  await renderApp({ device: await createDeviceWithList(['图书馆:tu2shu1guan3', '水:shui3']) });
  await pressText('Study');
  await pressText('All lists');
  expect(await screen.findByRole('radio', { name: /^Food/ })).toHaveTextContent(/1 entry/);
});

describe('Flashcards', () => {
  test('the front gives neither Pinyin nor meaning away', async () => {
    await startFlashcards('Simple');
    await screen.findByText('Tap to flip');
    expect(screen.queryByText(/shuǐ|water/)).toBeNull();
  });

  test('the back of a card opens its entry', async () => {
    await startFlashcards('Leitner');
    await pressText('Show answer');
    await pressText('Open entry');
    expect(await screen.findByText('Record & Compare')).toBeVisible();
  });

  test('Simple mode keeps no schedule', async () => {
    const { database } = await startFlashcards('Simple');
    await pressText('Tap to flip');
    await pressText('Next');
    await screen.findByText('2 of 3');
    expect(await readCards(database)).toEqual([]);
  });

  test('Simple mode resumes at the card where it was closed', async () => {
    await startFlashcards('Simple');
    await pressText('Next');
    await pressLabel('Close');
    await pressText('Flashcards');
    await pressText('Flashcards Simple');
    expect(await screen.findByText('2 of 3')).toBeVisible();
  });

  test('Simple mode keeps a position for each source', async () => {
    await startFlashcards('Simple');
    await pressText('Next');
    for (const label of ['Close', 'Back']) await pressLabel(label);
    for (const text of ['Study', 'Flashcards Simple', 'Start', 'Next', 'Next'])
      await pressText(text);
    await pressLabel('Close');
    for (const text of ['Lists', 'Food', 'Flashcards', 'Flashcards Simple']) await pressText(text);
    expect(await screen.findByText('2 of 3')).toBeVisible();
  });

  test('Start over returns to the first card once confirmed', async () => {
    await startFlashcards('Simple');
    await pressText('Next');
    await pressLabel('Start over');
    await pressText('Start over');
    expect(await screen.findByText('1 of 3')).toBeVisible();
  });

  test('the front of a word with two readings names its part of speech', async () => {
    await startFlashcards('Simple', { entryIds: ['好:hao3'] });
    expect(await screen.findByText(/adjective/)).toBeVisible();
  });

  test('a summary left open offers the cards that have fallen due', async () => {
    await startFlashcards('Leitner', { entryIds: ['水:shui3'] });
    await answerCard('Knew it');
    await setAppState('background');
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 86_400_000);
    await setAppState('active');
    await pressText('Review cards');
    expect(await screen.findByText('Box 2 · 1 left')).toBeVisible();
    dateSpy.mockRestore();
  });

  test('locked entries are left out', async () => {
    await startFlashcards('Simple', { entryIds: ['图书馆:tu2shu1guan3', '水:shui3'] });
    expect(await screen.findByText('1 of 1')).toBeVisible();
  });

  test('"Knew it" moves box 2 to box 3, due in 3 days @check-08', async () => {
    const { database } = await startFlashcards('Leitner', { storedBox: 2 });
    await answerCard('Knew it');
    const [card] = await readCards(database);
    expect(card).toMatchObject({ box: 3, dueAt: card.lastReviewedAt + 3 * 86_400_000 });
  });

  test('"Didn\'t" returns box 4 to box 1 and adds a lapse @check-09', async () => {
    const { database } = await startFlashcards('Leitner', { storedBox: 4 });
    await answerCard("Didn't");
    expect(await readCards(database)).toMatchObject([{ box: 1, lapses: 2 }]);
  });

  test('undoing a first answer makes the card new again', async () => {
    const { database } = await startFlashcards('Leitner');
    await answerCard('Knew it');
    await pressLabel('Undo last answer');
    await screen.findByText('New · 3 left');
    expect(await readCards(database)).toEqual([]);
  });

  test('a failed save keeps the card on screen', async () => {
    const { database } = await startFlashcards('Leitner');
    await pressText('Show answer');
    database.transact = () => Promise.reject(new Error('database or disk is full'));
    await pressText('Knew it');
    await screen.findByText(/Couldn't save/);
    expect(screen.getByText('New · 3 left')).toBeVisible();
  });
});

describe('Quiz', () => {
  async function failQuiz() {
    const device = await startQuiz(['水:shui3']);
    const choices = screen.getAllByTestId('quiz-choice');
    await act(async () =>
      fireEvent.press(choices.find((choice) => !within(choice).queryByText('water'))),
    );
    await pressText('See result');
    return device;
  }

  test('a double tap counts once', async () => {
    const { playHaptic } = await startQuiz(['水:shui3']);
    const rightChoice = screen.getByText('water');
    await act(async () => [1, 2].forEach(() => fireEvent.press(rightChoice)));
    expect(playHaptic.mock.calls).toEqual([['success']]);
  });

  test('the result shows the percentage', async () => {
    await startQuiz(['水:shui3']);
    await pressText('water');
    await pressText('See result');
    expect(await screen.findByText('100%')).toBeVisible();
  });

  test('the clock starts only after an audio prompt has played', async () => {
    const { audioOutput } = await startQuiz(FOOD_IDS, 'Audio→meaning');
    await act(() => new Promise((resolve) => setTimeout(resolve, 1200)));
    expect(screen.getByText('20 s')).toBeVisible();
    await act(async () => audioOutput.emitEvent('finished'));
    expect(await screen.findByText(/^1\d s$/)).toBeVisible();
  });

  test('"Add missed to list" never removes them from a list that has them', async () => {
    const { database } = await failQuiz();
    await pressText('Add missed to list');
    await screen.findByRole('checkbox', { checked: true });
    await pressText('Food');
    expect(await readListEntryIds(database)).toEqual(['水:shui3']);
  });

  test('leaving a retry returns to the first result', async () => {
    await failQuiz();
    await pressText('Retry missed');
    await screen.findByText('Question 1 of 1');
    await pressLabel('Close');
    await pressText('Leave');
    expect(await screen.findByText('Add missed to list')).toBeVisible();
  });

  test('a retry is left out of the average score', async () => {
    await failQuiz();
    await pressText('Retry missed');
    await screen.findByText('Question 1 of 1');
    for (const text of ['water', 'See result', 'Done']) await pressText(text);
    await pressLabel('Back');
    await pressText('History');
    expect(await screen.findByText(/^1 quiz · 0% on average/)).toBeVisible();
  });

  test('closing after the last answer shows the result', async () => {
    await startQuiz(['水:shui3']);
    await pressText('water');
    await pressLabel('Close');
    expect(await screen.findByText('100%')).toBeVisible();
  });

  test('system Back after the last answer shows the result', async () => {
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await startQuiz(['水:shui3']);
    await pressText('water');
    const [, handleBackPress] = listenerSpy.mock.lastCall;
    listenerSpy.mockRestore();
    await act(async () => handleBackPress());
    expect(await screen.findByText('100%')).toBeVisible();
  });

  test('closing a complete retry shows the result of the retry', async () => {
    await failQuiz();
    await pressText('Retry missed');
    await screen.findByText('Question 1 of 1');
    await pressText('water');
    await pressLabel('Close');
    expect(await screen.findByText('100%')).toBeVisible();
  });

  test('a complete quiz closes even if its result cannot be saved', async () => {
    const { database } = await startQuiz(['水:shui3']);
    database.transact = () => Promise.reject(new Error('database or disk is full'));
    await pressText('water');
    await pressLabel('Close');
    expect(await screen.findByText('Play list')).toBeVisible();
  });

  test('leaving asks first', async () => {
    await startQuiz(FOOD_IDS);
    await pressLabel('Close');
    expect(await screen.findByText('Leave this quiz?')).toBeVisible();
  });
});

describe('Study and History', () => {
  test('a learner with no lists can start from the phrase book', async () => {
    await renderApp();
    await pressText('Study');
    await pressText('Start');
    expect(await screen.findByText('New · 120 left')).toBeVisible();
  });

  test('a learner who has finished a list is offered the phrases', async () => {
    await renderApp({ device: await createDeviceWithList(['水:shui3']) });
    await pressText('Study');
    await pressText('Review cards');
    await answerCard('Knew it');
    await pressText('Done');
    expect(await screen.findByText('Learn more phrases')).toBeVisible();
  });

  test('a learner with no lists is offered the phrases not yet seen', async () => {
    await renderApp();
    await pressText('Study');
    await pressText('Learn your first phrases');
    await answerCard('Knew it');
    await pressLabel('Close');
    await pressText('Learn more phrases');
    expect(await screen.findByText('New · 119 left')).toBeVisible();
  });

  test('stepping through Simple mode without a flip starts the streak', async () => {
    await startFlashcards('Simple');
    await pressText('Next');
    for (const label of ['Close', 'Back']) await pressLabel(label);
    await pressText('History');
    expect(await screen.findByText("You've studied today.")).toBeVisible();
  });

  test('a flashcard session starts the streak', async () => {
    await startFlashcards('Leitner');
    await answerCard('Knew it');
    await pressLabel('Close');
    await pressLabel('Back');
    await pressText('History');
    expect(await screen.findByText("You've studied today.")).toBeVisible();
  });
});
