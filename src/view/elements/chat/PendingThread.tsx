import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueryView } from '../../../shared/redux/keptQueries';
import { layout } from '../../assets/styles/layout';
import { Pending } from '../Pending';
import { Bone } from '../Skeleton';

export function PendingThread({
  query,
}: {
  query: Omit<QueryView<unknown>, 'data'>;
}): ReactElement {
  return (
    <View style={[layout.page, styles.fromBottom]}>
      <Pending
        query={query}
        skeleton={
          <>
            <Bone width="55%" height={52} />
            <View style={styles.reply}>
              <Bone width="70%" height={84} />
            </View>
            <Bone width="40%" height={52} />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fromBottom: { justifyContent: 'flex-end' },
  reply: { alignItems: 'flex-end' },
});
