import { useMemo, useState, type ReactElement } from 'react';
import type { TabProps } from '../../../constants/routes';
import { useAppSelector, useOnline } from '../../../shared/redux/hooks';
import { listChats } from '../../../shared/redux/slices/knownChats';
import { useConversationsInfiniteQuery } from '../../../shared/services/chatService';
import { useRows } from '../../../shared/services/paging';
import { useDebounced } from '../../../shared/utils/useDebounced';
import {
  EmptyNotice,
  FilterBand,
  PagedList,
  Screen,
  SearchField,
} from '../../elements';
import { ChatBones, ChatRow } from './ChatRow';
import { styles } from './ChatsStyle';

export function ChatsScreen({ navigation }: TabProps<'Chats'>): ReactElement {
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const query = useConversationsInfiniteQuery(search);
  const fetched = useRows(query.currentData);
  const known = useAppSelector(state => state.knownChats.conversations);
  const rows = useMemo(() => {
    const found = fetched ?? listChats(known, search);
    const isAnswer = fetched || found.length > 0 || (search && !online);
    return isAnswer ? found : undefined;
  }, [fetched, known, online, search]);

  const isBare = rows?.length === 0 && !typed && !search;
  const empty = search ? (
    <EmptyNotice
      icon="search"
      title={online ? 'No chat matches' : 'No match on this phone'}
      detail="Search by a buyer's name, phone number or order reference."
    />
  ) : (
    <EmptyNotice
      icon="chat"
      title="No chats yet"
      detail="When a buyer asks a question in your store, it shows here."
      action={{
        label: 'Share your store',
        icon: 'share',
        onPress: () => navigation.navigate('Share'),
      }}
    />
  );
  return (
    <Screen
      fixed
      title="Chats"
      band={
        !isBare && (
          <FilterBand>
            <SearchField
              label="Search chats"
              value={typed}
              onChange={setTyped}
            />
          </FilterBand>
        )
      }
    >
      <PagedList
        key={search}
        rows={rows}
        query={query}
        empty={empty}
        skeleton={<ChatBones />}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <ChatRow conversation={item} />}
      />
    </Screen>
  );
}
