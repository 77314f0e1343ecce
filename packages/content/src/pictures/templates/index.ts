import * as communication from './communication';
import * as measurements from './measurements';
import * as relations from './relations';
import { skin } from './skin';
import * as subjects from './subjects';
import type { Template } from './template';
import * as time from './time';
import * as traces from './traces';

/** Every export of these modules is a template, named as in a spec. */
export const TEMPLATES: Record<string, Template> = {
  ...subjects,
  ...relations,
  ...traces,
  ...measurements,
  ...time,
  ...communication,
  skin,
};
