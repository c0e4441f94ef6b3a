import { useIsFocused } from '@react-navigation/native';
import { colors, radii, space } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../assets/styles/layout';
import { IconButton } from './IconButton';
import { Pinned } from './largeText';
import { Layer } from './Layer';
import { FadeUp } from './Motion';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  typedTitle?: boolean;
  onClose(): void;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** Set when the content scrolls by itself, as a list does. */
  fixed?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  typedTitle,
  onClose,
  footer,
  fixed,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  // A link or notification can open another screen, which a modal would cover.
  const inFront = useIsFocused();
  return (
    <Layer
      transparent
      visible={visible && inFront}
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.section }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <FadeUp style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.handle} />
          <View style={[layout.row, styles.head]}>
            <Pinned>
              <Text
                variant="header"
                role="heading"
                typed={typedTitle}
                style={layout.fill}
              >
                {title}
              </Text>
            </Pinned>
            <IconButton
              kind="soft"
              icon="close"
              label="Close"
              onPress={onClose}
            />
          </View>
          {fixed ? (
            children
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <View style={styles.footer}>
              <Pinned>{footer}</Pinned>
            </View>
          )}
        </FadeUp>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    backgroundColor: colors.white,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: 10,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.disabled,
  },
  head: {
    paddingLeft: space.xl,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  content: {
    paddingHorizontal: space.xl,
    paddingBottom: space.xl,
    gap: space.md,
  },
  footer: {
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
