import { common } from './common';
import { csvProblems } from './csvProblems';
import { importing } from './importing';
import { keeping } from './keeping';
import { problems } from './problems';
import { recording } from './recording';
import { reviewing } from './reviewing';
import { settings } from './settings';

export const en = {
  ...common,
  ...recording,
  ...reviewing,
  ...importing,
  ...keeping,
  ...settings,
  problem: { ...problems.field, ...problems.form },
  csvProblem: { ...problems.field, ...csvProblems },
};
