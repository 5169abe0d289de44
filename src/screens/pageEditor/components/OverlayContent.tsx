import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../app/core/hooks';
import { selectSignatures } from '../../../app/signatures/signaturesSlice';
import StoredImage from '../../../components/documents/StoredImage';
import type { Overlay, TextOverlay } from '../../../imaging/edits';
import type { Draw } from '../../../imaging/images';
import { drawText } from '../../../imaging/overlays/textBox';
import type { Typesetter } from '../../../imaging/overlays/typesetter';
import type { Size } from '../../../lib/geometry';
import Drawing from './Drawing';

type OverlayContentProps<Shown = Overlay> = { overlay: Shown; typesetter: Typesetter; page: Size };

/** Arabic and Hindi marks reach beyond their lines, so text is drawn with this much room around its box. */
const BLEED = 16;

/** Fills an overlay's box on a page of the given size. */
export default function OverlayContent({ overlay, ...rest }: OverlayContentProps): ReactElement | null {
  const signatures = useAppSelector(selectSignatures);
  if (overlay.type === 'text') return <TextContent overlay={overlay} {...rest} />;

  const signature = signatures.find(({ id }) => id === overlay.signatureId);
  // Downscaling would decode it again at every step of a resize.
  return signature ? (
    <StoredImage uri={signature.imageUri} contentFit="fill" allowDownscaling={false} />
  ) : null;
}

function TextContent({ overlay, typesetter, page }: OverlayContentProps<TextOverlay>): ReactElement {
  const { width, height } = page;
  const draw = useCallback<Draw>(
    (canvas) => {
      canvas.translate(BLEED, BLEED);
      drawText(canvas, typesetter, overlay, { width, height });
    },
    [typesetter, overlay, width, height],
  );
  return (
    <View style={styles.bleed}>
      <Drawing draw={draw} width={overlay.w * width + 2 * BLEED} height={overlay.h * height + 2 * BLEED} />
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { position: 'absolute', start: -BLEED, top: -BLEED },
});
