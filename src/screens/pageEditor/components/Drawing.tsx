import { useMemo, type ReactElement } from 'react';

import { useServices } from '../../../app/core/services';
import type { Draw } from '../../../imaging/images';
import { recordPicture } from '../../../imaging/preview';
import type { Size } from '../../../lib/geometry';
import { useDisposal } from '../hooks/useDisposal';

/** `draw` works in points, and runs again whenever it is another function. */
type DrawingProps = Size & { draw: Draw };

export default function Drawing({ draw, width, height }: DrawingProps): ReactElement {
  const { skia, PictureView } = useServices();
  const picture = useMemo(() => recordPicture(skia, draw), [skia, draw]);
  useDisposal(picture);
  return <PictureView picture={picture} width={width} height={height} />;
}
