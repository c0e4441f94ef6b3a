import { colors, radii, space } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '../Icon';
import { Avatar } from '../Photo';
import { PhotoSourceSheet } from '../PhotoSourceSheet';
import { Touchable } from '../Touchable';
import { FieldFrame, type Bound } from './FieldFrame';

/** The store's logo with a camera badge, for a hero. Holds a URI or null. */
export function LogoField<Values extends FieldValues, Output>({
  control,
  name,
  storeName,
}: Bound<Values, Output> & { storeName: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [choosing, setChoosing] = useState(false);
  return (
    <FieldFrame onDark problem={fieldState.error?.message} style={styles.field}>
      <Touchable
        aria-label={field.value ? 'Change logo' : 'Add a logo'}
        onPress={() => setChoosing(true)}
        style={styles.ring}
      >
        <Avatar name={storeName} uri={field.value} size={84} />
        <View style={styles.badge}>
          <IconDisc
            name="camera"
            size={32}
            color={colors.white}
            fill={colors.deepPink}
          />
        </View>
      </Touchable>
      <PhotoSourceSheet
        visible={choosing}
        title="Store logo"
        limit={1}
        onPicked={([uri]) => field.onChange(uri)}
        onRemove={field.value ? () => field.onChange(null) : undefined}
        onClose={() => setChoosing(false)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  ring: {
    padding: space.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.lightPink,
  },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.navy,
  },
});
