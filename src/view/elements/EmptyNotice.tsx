import { space, type IconName } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../shared/redux/hooks';
import type { QueryView } from '../../shared/redux/keptQueries';
import {
  UNREACHABLE,
  isRefusal,
  problemOf,
} from '../../shared/services/apiError';
import { Button, type ButtonProps } from './Button';
import { IconDisc } from './Icon';
import { Ornament } from './largeText';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

interface EmptyNoticeProps {
  icon: IconName;
  title: string;
  detail: string;
  action?: ButtonProps;
}

export function EmptyNotice({
  icon,
  title,
  detail,
  action,
}: EmptyNoticeProps): ReactElement {
  return (
    <View style={styles.block}>
      <Ornament>
        <IconDisc name={icon} />
      </Ornament>
      <View style={styles.words}>
        <Text variant="header" role="heading" centered>
          {title}
        </Text>
        <Text color="grey" centered>
          {detail}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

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

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.section,
  },
  words: { gap: space.sm, maxWidth: '100%' },
  action: { minWidth: 180 },
});
