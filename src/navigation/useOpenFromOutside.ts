import {
  DrawerActions,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { StackParams } from '../constants/routes';
import { useServices } from '../shared/context/ServicesContext';
import { appResumed } from '../shared/redux/events';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { selectStage } from '../shared/redux/slices/session';
import {
  destinationOfLink,
  destinationOfMessage,
  type Destination,
} from './destinations';

/** Opens the screen for a link or a tapped notification, once that screen exists. */
export function useOpenFromOutside(
  navigation: NavigationContainerRef<StackParams>,
): void {
  const { device, serverUrl } = useServices();
  const dispatch = useAppDispatch();
  const stage = useAppSelector(selectStage);
  const [wanted, setWanted] = useState<Destination | null>(null);

  useEffect(() => {
    function follow(url: string | null): void {
      if (url) {
        setWanted(destinationOfLink(url, serverUrl));
      }
    }
    void device.links.initial().then(follow);
    const stops = [
      device.links.onIncoming(follow),
      device.push.onMessage(message =>
        setWanted(destinationOfMessage(message)),
      ),
    ];
    return () => stops.forEach(stop => stop());
  }, [device, serverUrl]);

  useEffect(() => {
    if (
      !wanted ||
      stage === 'launching' ||
      (wanted.forSeller && stage !== 'selling')
    ) {
      return;
    }
    const current = navigation.getCurrentRoute();
    const isShowing =
      current?.name === wanted.name &&
      (wanted.name === 'Share' ||
        JSON.stringify(current.params) === JSON.stringify(wanted.params));
    if (isShowing) {
      navigation.setParams({ ...wanted.params });
      dispatch(appResumed());
    } else {
      navigation.dispatch(StackActions.push(wanted.name, wanted.params));
    }
    navigation.dispatch(DrawerActions.closeDrawer());
    setWanted(null);
  }, [dispatch, navigation, stage, wanted]);
}
