import { formatCount } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SellerItem } from '../../../shared/catalogue';
import { Button, ChoiceRow, layout } from '../../elements';
import { RepriceSheet } from './RepriceSheet';
import type { Chosen } from './useChoice';

interface ChoiceBarProps {
  /** The items that the search and chips leave in the list. */
  listed: SellerItem[];
  chosen: Chosen;
  onChange(chosen: Chosen | null): void;
}

export function ChoiceBar({
  listed,
  chosen,
  onChange,
}: ChoiceBarProps): ReactElement {
  const [pricing, setPricing] = useState(false);
  const all = listed.length > 0 && listed.every(({ id }) => chosen.has(id));

  function toggleAll(): void {
    const after = new Set(chosen);
    listed.forEach(({ id }) => (all ? after.delete(id) : after.add(id)));
    onChange(after);
  }

  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <ChoiceRow
          role="checkbox"
          checked={all}
          title={`All ${formatCount(listed.length)}`}
          onPress={toggleAll}
        />
      </View>
      <Button
        label="Continue"
        disabled={chosen.size === 0}
        onPress={() => setPricing(true)}
        style={layout.fill}
      />
      <RepriceSheet
        visible={pricing}
        chosen={chosen}
        onDone={() => onChange(null)}
        onClose={() => setPricing(false)}
      />
    </View>
  );
}
