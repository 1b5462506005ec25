import { getTextDirection } from '@/services/scripts/textDirection';

test.each([
  ['English', 'Look at the lens.', 'ltr'],
  ['Arabic', 'انظر إلى العدسة', 'rtl'],
  ['Hebrew after a number', '3. שלום לכולם', 'rtl'],
  ['Arabic that opens with a Latin product name', 'iPhone هو الهاتف الذي أصور به', 'rtl'],
  ['English that opens with an Arabic word', 'مرحبا means hello in Arabic', 'ltr'],
  ['text without letters', '12:30 …', 'ltr'],
])('gives the direction of %s', (_description, text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
