import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../../shared/redux/hooks';
import {
  useChooseListingMutation,
  useSubmitGoogleDetailsMutation,
} from '../../../shared/services/channelService';
import { Button, Card, ChoiceRow, Text, toast } from '../../elements';
import { OutsideLink } from '../Share/Channels';
import { StepFrame, type StepProps } from './StepFrame';

export function ChooseListingStep({ google }: StepProps): ReactElement {
  const online = useOnline();
  const [chosenId, setChosenId] = useState<string | null>();
  const [choose, { isLoading }] = useChooseListingMutation();
  const choices = [
    ...google.matches,
    { id: null, title: 'None of these', address: 'Make a new profile' },
  ];
  return (
    <StepFrame
      google={google}
      footer={
        <Button
          label="Continue"
          busy={isLoading}
          disabled={!online || chosenId === undefined}
          onPress={() =>
            choose(chosenId ?? null)
              .unwrap()
              .catch(toast.failed)
          }
        />
      }
    >
      <Card>
        <View role="radiogroup" aria-label="Your profiles">
          {choices.map(({ id, title, address }) => (
            <ChoiceRow
              key={id ?? 'none'}
              role="radio"
              title={title}
              detail={address || undefined}
              checked={id === chosenId}
              onPress={() => setChosenId(id)}
            />
          ))}
        </View>
      </Card>
    </StepFrame>
  );
}

export function ClaimedStep({ google }: StepProps): ReactElement {
  const online = useOnline();
  const [choose, choosing] = useChooseListingMutation();
  const [submit, submitting] = useSubmitGoogleDetailsMutation();
  const { details, matches } = google;
  return (
    <StepFrame google={google}>
      {matches.map(({ id, title, address, accessUrl }) => (
        <Card key={id}>
          <View>
            <Text typed variant="cardTitle">
              {title}
            </Text>
            <Text typed variant="support">
              {address}
            </Text>
          </View>
          {accessUrl !== null && (
            <OutsideLink label="Ask for access" url={accessUrl} />
          )}
        </Card>
      ))}
      <Button
        icon="refresh"
        label="Check again"
        busy={submitting.isLoading}
        disabled={!online}
        onPress={() => details && submit(details).unwrap().catch(toast.failed)}
      />
      <Button
        kind="plain"
        label="That is not my business"
        busy={choosing.isLoading}
        disabled={!online}
        onPress={() => choose(null).unwrap().catch(toast.failed)}
      />
    </StepFrame>
  );
}
