import { backdropStops } from '@rumfa/contract';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** A view with the brand's gradient behind its children. */
export function Backdrop({ children, ...rest }: ViewProps): ReactElement {
  const id = useId();
  return (
    <View {...rest}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        {/* Android works out a shape's percentages once, so a fixed one is stretched. */}
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
              {backdropStops.map((color, index) => (
                <Stop
                  key={color}
                  offset={index / (backdropStops.length - 1)}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
