import { colors, type IconName } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FadeUp, IconButton, IconDisc, Logo, Text } from '../../elements';
import { styles } from './SignInStyle';

const STEPS = [1, 2, 3];

/** Keeps the button under a field above the keyboard too. */
const ROOM_FOR_BUTTON = 130;

interface SignInFrameProps {
  step: number;
  /** The logo stands in its place when there is none. */
  icon?: IconName;
  title: string;
  line: ReactNode;
  onBack?(): void;
  children?: ReactNode;
}

export function SignInFrame({
  step,
  icon,
  title,
  line,
  onBack,
  children,
}: SignInFrameProps): ReactElement {
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <View style={[StyleSheet.absoluteFill, styles.glows]}>
        <View style={[styles.glow, styles.upperGlow]} />
        <View style={[styles.glow, styles.lowerGlow]} />
      </View>
      <View style={styles.top}>
        {onBack && <IconButton icon="back" label="Back" onPress={onBack} />}
        <View
          accessible
          role="img"
          aria-label={`Step ${step} of ${STEPS.length}`}
          style={styles.dots}
        >
          {STEPS.map(dot => (
            <View
              key={dot}
              style={[styles.dot, dot === step && styles.currentDot]}
            />
          ))}
        </View>
      </View>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_FOR_BUTTON}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolled}
      >
        <FadeUp style={styles.step}>
          <View style={styles.intro}>
            <View style={styles.picture}>
              {icon ? (
                <IconDisc
                  name={icon}
                  size={80}
                  color={colors.lightPink}
                  fill={colors.nightEdge}
                />
              ) : (
                <Logo size={80} />
              )}
            </View>
            <Text variant="display" color="white" role="heading" centered>
              {title}
            </Text>
            <Text color="muted" centered>
              {line}
            </Text>
          </View>
          {children}
        </FadeUp>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}
