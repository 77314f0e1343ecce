import { isFigureSpec } from './items/renderItem';
import type { ItemSpec, OptionValues } from './parseSpec';
import { resolveSpec, SCENE_KEYWORD } from './resolveSpec';

const CHARACTER_OPTION_NAMES = ['skin', 'sex', 'hair', 'hairColour', 'beard', 'clothes'];

function formatOptions(options: OptionValues, ignoredNames: readonly string[] = []): string {
  return Object.entries(options)
    .filter(([name]) => !ignoredNames.includes(name))
    .map(([name, value]) => `${name}=${value}`)
    .sort()
    .join(',');
}

function formatItem(item: ItemSpec): string {
  const options = formatOptions(
    item.options,
    isFigureSpec(item) ? CHARACTER_OPTION_NAMES : ['skin'],
  );
  const modifiers = item.modifiers
    .map(
      ({ name, argument, part = '' }) =>
        `+${name}(${argument ? formatItem(argument) : ''})@${part}`,
    )
    .sort();
  return `${item.name}(${options}).${item.part ?? ''}${modifiers.join('')}`;
}

/**
 * Returns a canonical form of `spec` that omits the background and the skin, sex, hair and
 * clothing colour of figures. Specs with equal signatures depict the same subject.
 */
export function getPictureSignature(spec: string): string {
  const resolvedSpec = resolveSpec(spec);
  if ('sceneName' in resolvedSpec) return `${SCENE_KEYWORD} ${resolvedSpec.sceneName}`;
  const { templateName, items, options } = resolvedSpec;
  return [templateName, ...items.map(formatItem), formatOptions(options)].join(' ');
}
