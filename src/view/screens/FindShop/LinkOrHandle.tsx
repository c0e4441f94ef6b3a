import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useServices } from '../../../shared/context/ServicesContext';
import { isRefusal } from '../../../shared/services/apiError';
import { useLazyShopQuery } from '../../../shared/services/shopService';
import { Button, Card, Notice, TextField, useSchemaForm } from '../../elements';
import { readShopAddress } from './readShopAddress';

const addressForm = z.object({
  address: z.string().max(2000, 'That is too long. Paste only the link'),
});

export function LinkOrHandle(): ReactElement {
  const navigation = useNavigation();
  const { device, serverUrl } = useServices();
  const [fetchShop] = useLazyShopQuery();

  async function open(address: string): Promise<string | void> {
    const reading = readShopAddress(address, serverUrl);
    if ('problem' in reading) {
      return reading.problem;
    }
    if ('payLink' in reading) {
      await device.links.open(reading.payLink);
      return;
    }
    const { name, params } = reading.destination;
    if (name === 'Shop' && isRefusal((await fetchShop(params.handle)).error)) {
      return `No store has the handle “${params.handle}”. Check it, or paste the store’s link`;
    }
    navigation.dispatch(StackActions.push(name, params));
  }

  const form = useSchemaForm(
    addressForm,
    { address: '' },
    async ({ address }) => {
      const message = await open(address);
      if (message) {
        form.setError('address', { message });
      }
    },
  );

  return (
    <Card>
      <TextField
        control={form.control}
        name="address"
        label="Store link or handle"
        hint="You can paste the seller’s whole message."
        icon="link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      {form.problem && <Notice tone="bad" detail={form.problem.message} />}
      <Button label="Open store" busy={form.busy} onPress={form.submit} />
    </Card>
  );
}
