import type { Item } from '../items/item';
import { parseOptionValues, type OptionSchema, type ParsedOptions } from '../options';
import type { Background } from '../palette';
import type { OptionValues } from '../parseSpec';

interface TemplateDefinition<Schema extends OptionSchema, Options> {
  /** Item names in order; a trailing `?` marks an optional item. */
  itemNames: readonly string[];
  options: Schema;
  /** Default options of items that are figures, by item index. */
  figureDefaults?: readonly OptionValues[];
  /** True when figures of one role depict one person at different times. */
  isSamePerson?: boolean;
  /** Specs shown by `--kit templates`. */
  examples: readonly string[];
  /** Returns the card's layers, back to front, without the background. */
  render: (items: readonly Item[], options: Options, background: Background) => string[];
}

export type Template = TemplateDefinition<OptionSchema, OptionValues>;

export function defineTemplate<Schema extends OptionSchema>(
  definition: TemplateDefinition<Schema, ParsedOptions<Schema>>,
): Template {
  return {
    ...definition,
    render: (items, values, background) =>
      definition.render(items, parseOptionValues(definition.options, values), background),
  };
}
