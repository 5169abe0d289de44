import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Signature } from '../../app/signatures/signaturesSlice';
import { colors, radii, spacing } from '../../styles/theme';
import StoredImage from '../documents/StoredImage';

/** `style` gives the tile its size. */
type SignatureTileProps = { signature: Signature; style: StyleProp<ViewStyle> };

export default function SignatureTile({ signature, style }: SignatureTileProps): ReactElement {
  return (
    <View style={[styles.tile, style]}>
      <StoredImage uri={signature.imageUri} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.field },
  image: { flex: 1 },
});
