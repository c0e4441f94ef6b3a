import { SYNC_FAILED } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { selectIsWaiting, type SellerItem } from '../../../shared/catalogue';
import { useAppSelector } from '../../../shared/redux/hooks';
import { useRetryItemSyncMutation } from '../../../shared/services/itemService';
import { Pill, Text, Touchable, layout, toast } from '../../elements';
import { styles } from './CatalogueStyle';

function RetryTag({ item }: { item: SellerItem }): ReactElement {
  const [retry, { isLoading }] = useRetryItemSyncMutation();
  return (
    <Touchable
      aria-label={`${SYNC_FAILED}: ${item.name}`}
      disabled={isLoading}
      onPress={() => retry(item.id).unwrap().catch(toast.failed)}
      style={styles.retry}
    >
      <Pill tone="bad" icon="refresh" label={SYNC_FAILED} />
    </Touchable>
  );
}

export function ItemTags({ item }: { item: SellerItem }): ReactElement | null {
  const waiting = useAppSelector(state => selectIsWaiting(state, item.id));
  const { active, syncState, syncNote } = item;
  const failed = syncState === 'failed';
  const note = failed || syncState === 'skipped' ? syncNote : null;
  if (active && !waiting && !failed && !note) {
    return null;
  }
  return (
    <View style={[layout.wrap, styles.foot]}>
      {!active && <Pill label="Hidden" />}
      {waiting && <Pill tone="info" icon="clock" label="Waiting to sync" />}
      {failed && <RetryTag item={item} />}
      {note ? (
        <Text typed variant="caption" style={styles.wide}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}
