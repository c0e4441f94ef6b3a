import type { ReactElement, ReactNode } from 'react';
import { useOnline } from '../../shared/redux/hooks';
import type { QueryView } from '../../shared/redux/keptQueries';
import {
  UNREACHABLE,
  isRefusal,
  problemOf,
} from '../../shared/services/apiError';
import { Button, type ButtonProps } from './Button';
import { EmptyNotice, type EmptyNoticeProps } from './EmptyNotice';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface PendingProps {
  query: Omit<QueryView<unknown>, 'data'>;
  skeleton?: ReactNode;
  /** Shown when the server refuses, since trying again would not help. */
  missing?: EmptyNoticeProps;
  /** Names one part of a screen, whose failure must not take all of it. */
  part?: string;
}

/** What a query shows until it has data: a skeleton, or why it failed. */
export function Pending({
  query,
  skeleton,
  missing,
  part,
}: PendingProps): ReactElement {
  const online = useOnline();
  if (!query.error) {
    return <Skeleton>{skeleton}</Skeleton>;
  }
  if (missing && isRefusal(query.error)) {
    return <EmptyNotice {...missing} />;
  }
  const { code, message } = online ? problemOf(query.error) : UNREACHABLE;
  const offline = code === UNREACHABLE.code;
  const failure: EmptyNoticeProps = {
    icon: offline ? 'offline' : 'alert',
    title: offline ? 'No connection' : `${part ?? 'That'} did not load`,
    detail: message,
  };
  const retry: ButtonProps = {
    label: 'Try again',
    icon: 'refresh',
    busy: query.isFetching,
    onPress: query.refetch,
  };
  return part ? (
    <Notice tone={offline ? 'waiting' : 'bad'} {...failure}>
      <Button kind="outline" size="small" {...retry} />
    </Notice>
  ) : (
    <EmptyNotice {...failure} action={retry} />
  );
}
