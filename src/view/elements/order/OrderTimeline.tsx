import type { OrderStatus, SharedOrder } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionPanel } from '../Card';
import { TimelineStep, type Step } from './TimelineStep';

type Progress = Pick<SharedOrder, 'timeline' | 'stepsAhead'>;

const turningPoints: Partial<Record<OrderStatus, Step['mark']>> = {
  disputed: 'trouble',
  refunded: 'returned',
  cancelled: 'stopped',
  expired: 'stopped',
};

function stepsOf({ timeline, stepsAhead }: Progress): Step[] {
  return [
    ...timeline.map((entry, index): Step => {
      const moved = entry.status !== timeline[index - 1]?.status;
      return {
        ...entry,
        mark: moved ? turningPoints[entry.status] ?? 'done' : 'noted',
      };
    }),
    ...stepsAhead.map(
      (title, index): Step => ({
        title,
        mark: index === 0 ? 'current' : 'ahead',
      }),
    ),
  ];
}

export function OrderTimeline({ order }: { order: Progress }): ReactElement {
  const steps = stepsOf(order);
  return (
    <SectionPanel title="Timeline">
      <View role="list" aria-label="Timeline">
        {steps.map((step, position) => (
          <TimelineStep
            key={position}
            step={step}
            next={steps[position + 1]}
            position={position}
          />
        ))}
      </View>
    </SectionPanel>
  );
}
