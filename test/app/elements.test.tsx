import { act, render, screen } from '@testing-library/react-native';
import { Modal, StyleSheet } from 'react-native';
import { Layer, LayerRoot } from '../../src/view/elements/Layer';
import { Text } from '../../src/view/elements/Text';

const layers = (open: 'item' | 'other item') => (
  <LayerRoot>
    <Layer testID="item" visible={open === 'item'}>
      <Layer testID="photo" />
    </Layer>
    <Layer testID="other item" visible={open === 'other item'} />
  </LayerRoot>
);

const modals = () =>
  screen.UNSAFE_getAllByType(Modal).map(({ props }) => props);
const showing = () =>
  modals()
    .filter(({ visible }) => visible)
    .map(({ testID }) => testID);
const tell = (name: string, event: 'onShow' | 'onDismiss') =>
  act(() =>
    modals()
      .find(({ testID }) => testID === name)!
      [event](),
  );

test('on iOS, layers close from the top down before the next one opens', () => {
  render(layers('item'));
  tell('item', 'onShow');
  tell('photo', 'onShow');
  expect(showing()).toEqual(['item', 'photo']);

  screen.rerender(layers('other item'));
  expect(showing()).toEqual(['item']);
  tell('photo', 'onDismiss');
  expect(showing()).toEqual([]);
  tell('item', 'onDismiss');
  expect(showing()).toEqual(['other item']);
});

test('a layer that never appeared holds no other back', () => {
  render(layers('item'));
  screen.rerender(layers('other item'));
  expect(showing()).toEqual(['other item']);
});

test('only text that shrinks to fit goes without a line height', () => {
  render(
    <>
      <Text>plain</Text>
      <Text adjustsFontSizeToFit>fitted</Text>
    </>,
  );
  const lineOf = (text: string) =>
    StyleSheet.flatten(screen.getByText(text).props.style).lineHeight;
  expect([lineOf('plain'), lineOf('fitted')]).toEqual([21, undefined]);
});
