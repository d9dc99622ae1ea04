import { createMessage } from '@/dev/test-utilities/fixtures/chat';

import { countCodePoints, mergeMessages } from './messages';

const createMessages = (sequences: number[]) => sequences.map((value) => createMessage(value));

it('counts an emoji as one code point', () => {
  expect(countCodePoints('é🥭')).toBe(2);
});

it.each([
  ['appends newer messages', [1, 2], [3], [1, 2, 3]],
  ['prepends older messages', [10, 11], [8, 9], [8, 9, 10, 11]],
  ['keeps a repeated message once', [1, 2], [2, 3], [1, 2, 3]],
  ['drops what precedes a gap', [1, 2], [4, 5], [4, 5]],
  ['accepts two empty lists', [], [], []],
])('mergeMessages %s', (_name, cached, received, expectedSequences) => {
  const messages = mergeMessages(createMessages(cached), createMessages(received));

  expect(messages.map(({ sequence }) => sequence)).toEqual(expectedSequences);
});
