import { answerOf, refusalIn } from '@shikena/domain/databaseReply';

function thrownBy(reply) {
  try {
    return answerOf({ data: null, error: null, ...reply });
  } catch (error) {
    return error;
  }
}

it('throws a refusal with its words, whether it was returned or raised', () => {
  const wrongPin = { code: 'wrong_pin', details: { triesLeft: 2 } };

  expect(thrownBy({ data: { error: wrongPin } }).refusal).toEqual({ ...wrongPin, message: 'Wrong PIN.' });
  expect(thrownBy({ error: { code: 'PT401', message: 'signed_out' } }).refusal.code).toBe('signed_out');
});

it('throws any other error as no refusal, and without the row that it quotes', () => {
  const error = thrownBy({ error: { code: '23514', message: 'check failed', details: '(08031234567)' } });

  expect([error.message, error.refusal]).toEqual(['23514: check failed', undefined]);
});

it.each([
  null,
  'Bad gateway',
  { error: 'signed_out' },
  { error: { code: 'internal' } },
  { error: { code: 'toString' } },
])('finds no refusal in %j', (body) => {
  expect(refusalIn(body)).toBeNull();
});
