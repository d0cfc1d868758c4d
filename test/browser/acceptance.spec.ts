import { test } from './fixtures';
import { ACCEPTANCE_CHECKS } from '../acceptance/checks';

for (const [name, runCheck] of Object.entries(ACCEPTANCE_CHECKS)) {
  test(name, ({ app }) => runCheck(app));
}
