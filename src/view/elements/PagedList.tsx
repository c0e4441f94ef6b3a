import { colors, space } from '@rumfa/contract';
import {
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ActivityIndicator, FlatList, type FlatListProps } from 'react-native';
import type { QueryView } from '../../shared/redux/keptQueries';
import { layout } from '../assets/styles/layout';
import { Button } from './Button';
import { Pending } from './Pending';
import { BottomClearance } from './Screen';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedQuery extends Omit<QueryView<unknown>, 'data'> {
  hasNextPage?: boolean;
  fetchNextPage?(): unknown;
}

interface PagedListProps<Row> extends Omit<FlatListProps<Row>, 'data'> {
  /** Undefined until the first rows are known. */
  rows: readonly Row[] | undefined;
  query: PagedQuery;
  empty: ReactElement;
  skeleton?: ReactNode;
  ref?: Ref<FlatList<Row>>;
}

/** The list reports its end only once, so that is remembered through a refetch. */
function useNextPage({
  hasNextPage,
  isFetching,
  error,
  fetchNextPage,
}: PagedQuery): () => void {
  const [atEnd, setAtEnd] = useState(false);
  useEffect(() => {
    if (atEnd && !isFetching) {
      setAtEnd(false);
      if (hasNextPage && !error) {
        fetchNextPage?.();
      }
    }
  }, [atEnd, error, fetchNextPage, hasNextPage, isFetching]);
  return () => setAtEnd(true);
}

function MoreRows({ query }: { query: PagedQuery }): ReactElement {
  return query.isFetching ? (
    <ActivityIndicator aria-label="Loading more" color={colors.pink} />
  ) : (
    <Button
      kind="plain"
      label="Show more"
      onPress={() => query.fetchNextPage?.()}
    />
  );
}

/** A virtualised list with its loading, failed and empty states. Goes in a `fixed` screen. */
export function PagedList<Row>({
  rows,
  query,
  empty,
  skeleton,
  contentContainerStyle,
  ...rest
}: PagedListProps<Row>): ReactElement {
  const paddingBottom = space.lg + useContext(BottomClearance);
  return (
    <FlatList
      data={rows}
      tabIndex={0}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(query.refetch)}
      onEndReachedThreshold={1.5}
      onEndReached={useNextPage(query)}
      ListEmptyComponent={
        rows ? empty : <Pending query={query} skeleton={skeleton} />
      }
      ListFooterComponent={
        query.hasNextPage ? <MoreRows query={query} /> : null
      }
      {...rest}
      contentContainerStyle={[
        layout.page,
        { paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}
