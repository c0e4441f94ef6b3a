import { formatDateAndTime } from '@rumfa/contract';
import type { VNode } from 'preact';
import { faultNames } from '../../standIns/faults';
import type { PaystackStandIn } from '../../standIns/paystack';
import { paystackCalls } from '../../standIns/paystack/api';
import { behaviourSchema } from '../../standIns/paystack/books';
import { webhookModes } from '../../standIns/webhooks';
import { Card, Control, Select, inWords } from './parts';

const JUMPS = {
  'Run due work': 0,
  '+10 min': 600,
  '+1 hour': 3600,
  '+1 day': 24 * 3600,
  '+3 days': 72 * 3600,
};

export function ClockCard({ now }: { now: Date }): VNode {
  return (
    <Card
      id="clock"
      title="Clock"
      hint="Payouts leave after 10 minutes, unpaid orders expire after a day, and escrow is released 3 days after dispatch."
    >
      <p class="details">
        <strong>{formatDateAndTime(now)}</strong> in Lagos
      </p>
      <div class="row">
        {Object.entries(JUMPS).map(([label, advanceSeconds]) => (
          <Control
            key={label}
            name="clock"
            card="clock"
            label={label}
            fields={{ advanceSeconds }}
          />
        ))}
      </div>
    </Card>
  );
}

export function FaultsCard({ paystack }: { paystack: PaystackStandIn }): VNode {
  return (
    <Card
      id="faults"
      title="Processor faults"
      hint="Choose how Paystack's stand-in behaves from now on, or make one call go wrong."
    >
      <Control name="behaviour" card="faults" label="Save">
        <Select
          label="Webhooks"
          name="webhooks"
          options={webhookModes}
          value={paystack.webhooks.mode}
        />
        {behaviourSchema.keyof().options.map(name => (
          <Select
            key={name}
            label={inWords(name)}
            name={name}
            options={behaviourSchema.shape[name].options}
            value={paystack.behaviour[name]}
          />
        ))}
      </Control>
      <Control name="fault" card="faults" label="Fail once">
        <Select label="Call" name="call" options={['any', ...paystackCalls]} />
        <Select label="Fault" name="fault" options={faultNames} />
      </Control>
      {paystack.faults.waiting.map(({ call, fault }) => (
        <p class="notice tone-waiting">
          Waiting for the next call: {inWords(call)},{' '}
          {inWords(fault).toLowerCase()}
        </p>
      ))}
      <Control name="reset" card="faults" label="Back to normal" />
    </Card>
  );
}
