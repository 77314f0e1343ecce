import { expect, it } from 'vitest';
import { defineChoice, defineIntegerList, defineText } from './options';

it('defaults a choice to its first entry', () => {
  expect(defineChoice({ low: 0, high: 1 }).parse('level', undefined)).toBe(0);
});

it('expands ranges in an integer list', () => {
  expect(defineIntegerList(28).parse('days', '1,3-5')).toEqual([1, 3, 4, 5]);
});

it('rejects a list entry above max', () => {
  expect(() => defineIntegerList(28).parse('days', '1-30')).toThrow('from 1 to 28');
});

it('converts underscores in text to spaces', () => {
  expect(defineText().parse('text', '5_mg')).toBe('5 mg');
});

it('rejects text that contains a word', () => {
  expect(() => defineText().parse('text', 'fever')).toThrow('4 consecutive letters');
});
