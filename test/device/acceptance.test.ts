import { device } from 'detox';

import { detoxDriver } from './detox-driver';
import { ACCEPTANCE_CHECKS } from '../acceptance/checks';

beforeEach(() => device.launchApp({ delete: true, newInstance: true }));

test.each(Object.entries(ACCEPTANCE_CHECKS))('%s', (_name, runCheck) => runCheck(detoxDriver));
