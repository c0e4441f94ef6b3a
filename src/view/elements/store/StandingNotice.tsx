import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useChangeStoreMutation } from '../../../shared/services/accountService';
import { useStoreStanding } from '../../../shared/utils/useStoreStanding';
import { Button } from '../Button';
import { useOpenHelp } from '../Help';
import { Notice } from '../Notice';
import { toast } from '../toast';

/** Why the store takes no orders, with the way to open it. Nothing while it does. */
export function StandingNotice(): ReactElement | null {
  const navigation = useNavigation();
  const openHelp = useOpenHelp();
  const { kind, tone, notice } = useStoreStanding();
  const [changeStore, { isLoading }] = useChangeStoreMutation();

  function resume(): Promise<unknown> {
    return changeStore({ paused: false })
      .unwrap()
      .then(() => toast.done('Your store is no longer paused'), toast.failed);
  }

  const remedies: Partial<Record<typeof kind, ReactElement>> = {
    paused: (
      <Button
        size="small"
        label="Resume orders"
        busy={isLoading}
        onPress={resume}
      />
    ),
    closed: (
      <Button
        kind="outline"
        size="small"
        label="Change hours"
        onPress={() => navigation.navigate('OpeningHours')}
      />
    ),
    suspended: (
      <Button size="small" label="Ask why, or appeal" onPress={openHelp} />
    ),
    deleting: (
      <Button
        size="small"
        label="Review or undo"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    ),
  };

  return notice ? (
    <Notice tone={tone} {...notice}>
      {remedies[kind]}
    </Notice>
  ) : null;
}
