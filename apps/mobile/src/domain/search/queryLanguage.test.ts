import { getQueryLanguage } from './queryLanguage';

test.each([
  ['đau đầu', 'en'],
  ['ألم', 'ar'],
  ['दिल', 'hi'],
  ['두통', 'ko'],
  ['боль', 'ru'],
])('"%s" is displayed as %s', (query, expectedLanguage) => {
  expect(getQueryLanguage(query)).toBe(expectedLanguage);
});
