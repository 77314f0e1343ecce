export type OptionValues = Record<string, string>;

export interface ModifierSpec {
  name: string;
  argument?: ItemSpec;
  /** Part at which the modifier is drawn, when it is not the item's selected part. */
  part?: string;
}

export interface ItemSpec {
  name: string;
  options: OptionValues;
  part?: string;
  modifiers: ModifierSpec[];
}

const ITEM_PATTERN = /^(?<name>[\w-]+)(?:\((?<options>[^()]*)\))?(?:\.(?<part>[\w-]+))?$/;
const MODIFIER_PATTERN = /^(?<name>[\w-]+)(?:\((?<argument>.+)\))?(?:@(?<part>[\w-]+))?$/;
const OPTION_PATTERN = /^(?<key>[\w-]+)=(?<value>.+)$/;

/** Splits `text` at each `+` that is outside parentheses. */
function splitAtModifiers(text: string): string[] {
  const segments: string[] = [];
  let depth = 0;
  let startIndex = 0;
  for (let index = 0; index < text.length; index += 1) {
    if (text[index] === '(') depth += 1;
    if (text[index] === ')') depth -= 1;
    if (text[index] === '+' && depth === 0) {
      segments.push(text.slice(startIndex, index));
      startIndex = index + 1;
    }
  }
  return [...segments, text.slice(startIndex)];
}

function parseOptions(pairs: readonly string[]): OptionValues {
  const options: OptionValues = {};
  for (const pair of pairs) {
    const { key, value } = OPTION_PATTERN.exec(pair)?.groups ?? {};
    if (!key || !value) throw new Error(`Invalid option "${pair}": expected key=value.`);
    if (Object.hasOwn(options, key)) throw new Error(`Option "${key}" is set more than once.`);
    options[key] = value;
  }
  return options;
}

function parseModifier(text: string): ModifierSpec {
  const { name, argument, part } = MODIFIER_PATTERN.exec(text)?.groups ?? {};
  if (!name) throw new Error(`Invalid modifier "+${text}": expected +name[(item)][@part].`);
  return { name, argument: argument ? parseItem(argument) : undefined, part };
}

export function parseItem(text: string): ItemSpec {
  const [head = '', ...modifiers] = splitAtModifiers(text);
  const { name, options, part } = ITEM_PATTERN.exec(head)?.groups ?? {};
  if (!name) {
    throw new Error(
      `Invalid item "${text}": expected name[(key=value,...)][.part][+modifier] without spaces.`,
    );
  }
  return {
    name,
    options: parseOptions(options ? options.split(',') : []),
    part,
    modifiers: modifiers.map(parseModifier),
  };
}

/** Separates the whitespace-delimited `tokens` of a spec into items and key=value options. */
export function parseTokens(tokens: readonly string[]): {
  items: ItemSpec[];
  options: OptionValues;
} {
  return {
    items: tokens.filter((token) => !OPTION_PATTERN.test(token)).map(parseItem),
    options: parseOptions(tokens.filter((token) => OPTION_PATTERN.test(token))),
  };
}
