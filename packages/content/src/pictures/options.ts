import { assertKnownName, getByName } from '../nameLookup';
import type { OptionValues } from './parseSpec';

interface OptionDefinition<Value> {
  /** Accepted values, as printed by `--list`. */
  summary: string;
  /** `text` is undefined when the spec omits option `name`. */
  parse: (name: string, text: string | undefined) => Value;
}

export type OptionSchema = Record<string, OptionDefinition<unknown>>;

export type ParsedOptions<Schema extends OptionSchema> = {
  [Name in keyof Schema]: ReturnType<Schema[Name]['parse']>;
};

const MAX_TEXT_LENGTH = 12;

/** Accepts a key of `table` and yields its value. The first key is the default. */
export function defineChoice<Value>(
  table: Readonly<Record<string, Value>>,
): OptionDefinition<Value> {
  const [defaultKey = ''] = Object.keys(table);
  return {
    summary: Object.keys(table).join('|'),
    parse: (name, text = defaultKey) => getByName(`${name} value`, text, table),
  };
}

export function defineInteger(
  min: number,
  max: number,
  defaultValue = min,
): OptionDefinition<number> {
  return {
    summary: `${min}..${max}`,
    parse: (name, text) => {
      const value = Number(text ?? defaultValue);
      if (!Number.isInteger(value) || value < min || value > max) {
        throw new Error(`Option ${name}=${text} must be an integer from ${min} to ${max}.`);
      }
      return value;
    },
  };
}

/** Accepts comma-separated integers and inclusive ranges, such as `1,3,8-14`. */
export function defineIntegerList(max: number): OptionDefinition<number[]> {
  return {
    summary: `1,3,5-${max}`,
    parse: (name, text) =>
      (text?.split(',') ?? []).flatMap((range) => {
        const limits = range.split('-').map((limit) => defineInteger(1, max).parse(name, limit));
        const [first, last] = [Math.min(...limits), Math.max(...limits)];
        return Array.from({ length: last - first + 1 }, (_, index) => first + index);
      }),
  };
}

/** Accepts numerals, symbols and units; `_` is rendered as a space. */
export function defineText(): OptionDefinition<string> {
  return {
    summary: '<text>',
    parse: (name, text = '') => {
      if (text.length > MAX_TEXT_LENGTH || /[a-z]{5}/i.test(text)) {
        throw new Error(
          `Option ${name}=${text} exceeds ${MAX_TEXT_LENGTH} characters or 4 consecutive letters.`,
        );
      }
      return text.replaceAll('_', ' ');
    },
  };
}

/** Yields undefined instead of the default of `definition` when the option is omitted. */
export function makeOptional<Value>(
  definition: OptionDefinition<Value>,
): OptionDefinition<Value | undefined> {
  return {
    summary: definition.summary,
    parse: (name, text) => (text === undefined ? undefined : definition.parse(name, text)),
  };
}

export function assertKnownOptions(
  ownerName: string,
  values: OptionValues,
  validNames: readonly string[],
): void {
  for (const name of Object.keys(values)) assertKnownName(`${ownerName} option`, name, validNames);
}

/** Parses the entries of `values` that `schema` defines. */
export function parseOptionValues<Schema extends OptionSchema>(
  schema: Schema,
  values: OptionValues,
): ParsedOptions<Schema> {
  return Object.fromEntries(
    Object.entries(schema).map(([name, { parse }]) => [name, parse(name, values[name])]),
  ) as ParsedOptions<Schema>;
}

export function filterOptions(
  values: OptionValues,
  includesName: (name: string) => boolean,
): OptionValues {
  return Object.fromEntries(Object.entries(values).filter(([name]) => includesName(name)));
}
