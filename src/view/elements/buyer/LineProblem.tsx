import type { ReactElement } from 'react';
import { Text } from '../Text';

export function LineProblem({
  problem,
}: {
  problem?: string;
}): ReactElement | null {
  return problem ? (
    <Text variant="support" weight="Medium" color="red" role="alert" typed>
      {problem}
    </Text>
  ) : null;
}
