import { together } from './together';

const after = (ms, value) => () => new Promise((resolve) => setTimeout(resolve, ms, value));

const ask = (...reads) => {
  const heard = [];
  for (const read of reads)
    together(read)
      .catch(({ message }) => message)
      .then((answer) => heard.push(answer));
  return heard;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('answers and failures arrive with the last read that is under way', async () => {
  const heard = ask(after(1, 'quick'), () => Promise.reject(new Error('failed')), after(30, 'slower'));
  await jest.advanceTimersByTimeAsync(29);
  expect(heard).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(heard.sort()).toEqual(['failed', 'quick', 'slower']);
});

test('a long read does not keep the others from the screen', async () => {
  const heard = ask(after(1, 'first'), after(500, 'second'), after(5000, 'long'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(heard).toEqual(['first', 'second']);
  await jest.advanceTimersByTimeAsync(4000);
  expect(heard).toEqual(['first', 'second', 'long']);
});
