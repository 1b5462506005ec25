import { ScriptSearch } from '@/services/scripts/ScriptSearch';

const scripts = [
  { title: 'Crème brûlée', body: 'Start with the eggs (six).' },
  { title: 'IŞIK', body: 'Đặt điện thoại' },
  { title: 'ガイド', body: 'Start here' },
];

test.each([
  ['a blank query', ' ', ['Crème brûlée', 'IŞIK', 'ガイド']],
  ['a title without its accents or case', 'CREME', ['Crème brûlée']],
  ['a word of the body', 'start', ['Crème brûlée', 'ガイド']],
  ['every word, in any order', 'eggs creme', ['Crème brûlée']],
  ['pattern characters as text', '(six', ['Crème brûlée']],
  ['Turkish dotless i', 'ışık', ['IŞIK']],
  ['Vietnamese without marks', 'dien thoai', ['IŞIK']],
  ['nothing for kana without its voicing mark', 'カイド', []],
])('matches %s', (_description, query, expectedTitles) => {
  expect(new ScriptSearch().filterScripts(scripts, query).map(({ title }) => title)).toEqual(expectedTitles);
});
