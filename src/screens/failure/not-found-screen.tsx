import type { ReactNode } from 'react';

import { MissingScreen } from '../shared/notices';

export function NotFoundScreen(): ReactNode {
  return <MissingScreen title="This page doesn't exist" />;
}
