import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { PACKAGE_DIRECTORY } from '../../contentPaths';
import { FIGURE_OPTION_VALUES, FIGURE_ROLES, renderFigure } from './index';

const documentation = readFileSync(path.join(PACKAGE_DIRECTORY, '../../docs/figures.md'), 'utf8');
const anchorNames = Object.keys(renderFigure('patient', { pose: 'stand' }, 1).anchors).map((name) =>
  name.replace(/^(left|right)-/, ''),
);

it.each(Object.entries({ ...FIGURE_OPTION_VALUES, role: FIGURE_ROLES, anchor: anchorNames }))(
  'docs/figures.md lists every value of %s',
  (_name, values) => {
    const missingValues = values.filter(
      (value) => !new RegExp(`[\`=]${value}\``).test(documentation),
    );
    expect(missingValues).toEqual([]);
  },
);
