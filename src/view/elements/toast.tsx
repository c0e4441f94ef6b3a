import { colors, space, type IconName } from '@rumfa/contract';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast from 'react-native-root-toast';
import { problemOf } from '../../shared/services/apiError';
import { layout } from '../assets/styles/layout';
import { Icon } from './Icon';
import { Pinned } from './largeText';
import { Text } from './Text';

const BELOW_HEADER = 72;

let shown: unknown;

async function show(
  message: string,
  icon: IconName,
  color: string,
  duration: number,
): Promise<void> {
  const animation = !(await AccessibilityInfo.isReduceMotionEnabled());
  if (shown) {
    Toast.hide(shown);
  }
  AccessibilityInfo.announceForAccessibility(message);
  shown = Toast.show(
    <View style={layout.row}>
      <Icon name={icon} color={color} />
      <Pinned>
        <Text typed weight="Medium" color="white" style={layout.shrink}>
          {message}
        </Text>
      </Pinned>
    </View>,
    {
      animation,
      duration,
      position: BELOW_HEADER,
      opacity: 1,
      shadow: false,
      containerStyle: styles.toast,
    },
  );
}

export const toast = {
  done: (message: string): void => {
    void show(message, 'check', colors.greenOnDark, 2500);
  },
  /** Takes a sentence, or anything caught. */
  failed: (cause: unknown): void => {
    void show(
      typeof cause === 'string' ? cause : problemOf(cause).message,
      'alert',
      colors.redOnDark,
      5000,
    );
  },
};

const styles = StyleSheet.create({
  toast: {
    maxWidth: 288,
    marginHorizontal: 0,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.grey,
    backgroundColor: colors.ink,
  },
});
