import { FIGURE_OPTION_VALUES } from './figure';
import { isFigureSpec, listItemNames } from './items/renderItem';
import { assertKnownName, getByName } from '../nameLookup';
import { assertKnownOptions, filterOptions } from './options';
import { parseTokens, type ItemSpec, type OptionValues } from './parseSpec';
import { TEMPLATES } from './templates';

export const SCENE_KEYWORD = 'scene';

export type ResolvedSpec = { backgroundName: string | undefined } & (
  { sceneName: string } | { templateName: string; items: ItemSpec[]; options: OptionValues }
);

function assertItemCount(templateName: string, itemNames: readonly string[], count: number): void {
  const minCount = itemNames.filter((name) => !name.endsWith('?')).length;
  if (count < minCount || count > itemNames.length) {
    throw new Error(
      `Template "${templateName}" takes the items "${itemNames.join(' ')}"; got ${count}.`,
    );
  }
}

function resolveScene(tokens: readonly string[]): ResolvedSpec {
  const [sceneName, ...optionTokens] = tokens;
  const { items, options } = parseTokens(optionTokens);
  if (!sceneName || items.length > 0) throw new Error('"scene" takes exactly one scene name.');
  assertKnownOptions(SCENE_KEYWORD, options, ['background']);
  return { sceneName, backgroundName: options.background };
}

/** Parses `spec`, selects its template and moves trailing figure options to the first figure. */
export function resolveSpec(spec: string): ResolvedSpec {
  const tokens = spec.match(/\S+/g) ?? [];
  const [firstToken, ...otherTokens] = tokens;
  if (!firstToken) throw new Error('The picture spec is empty.');
  if (firstToken === SCENE_KEYWORD) return resolveScene(otherTokens);

  const hasTemplate = Object.hasOwn(TEMPLATES, firstToken);
  const { items, options } = parseTokens(hasTemplate ? otherTokens : tokens);
  if (!hasTemplate && items[0]) {
    assertKnownName('template or drawing', items[0].name, [
      ...Object.keys(TEMPLATES),
      SCENE_KEYWORD,
      ...listItemNames(),
    ]);
  }
  const defaultTemplateName = items.length > 1 ? 'inset' : 'single';
  const templateName = hasTemplate ? firstToken : defaultTemplateName;
  const template = getByName('template', templateName, TEMPLATES);
  assertItemCount(templateName, template.itemNames, items.length);

  const firstFigure = items.find(isFigureSpec);
  const cardOptionNames = [...Object.keys(template.options), 'background'];
  assertKnownOptions(templateName, options, [
    ...cardOptionNames,
    ...(firstFigure ? Object.keys(FIGURE_OPTION_VALUES) : []),
  ]);
  if (firstFigure) {
    firstFigure.options = {
      ...filterOptions(options, (name) => !cardOptionNames.includes(name)),
      ...firstFigure.options,
    };
  }
  return {
    templateName,
    items: items.map((item, index) =>
      isFigureSpec(item)
        ? { ...item, options: { ...template.figureDefaults?.[index], ...item.options } }
        : item,
    ),
    options: filterOptions(options, (name) => name in template.options),
    backgroundName: options.background,
  };
}
