import { addBlueSignature, savedPages } from '../../../test/helpers/editing';
import { isBlue, isDark, lookAt, lookAtStored, rectNear } from '../../../test/helpers/pictures';
import { addDocument } from '../../../test/helpers/testDocuments';
import { TestPhone } from '../../../test/helpers/testPhone';
import { plainPhoto } from '../../../test/helpers/testPhotos';
import { savePageEdits } from '../../app/editing/pageChanges';
import { WHOLE_RECT, type Size } from '../../lib/geometry';
import { NO_EDITS, type SignatureOverlay, type TextOverlay } from '../edits';
import { drawImage } from '../images';
import { pageSize, withShortSide } from '../pageSize';
import { drawText } from './textBox';
import { loadTypesetter } from './typesetter';

const PHOTO = { width: 150, height: 200 };
const SIGNATURE: SignatureOverlay = {
  id: '1',
  type: 'signature',
  signatureId: 'blue',
  x: 0.55,
  y: 0.7,
  w: 0.3,
  h: 0.1,
};
const TEXT: TextOverlay = {
  id: '2',
  type: 'text',
  text: 'DONE',
  fontSize: 48,
  color: '#000000',
  x: 0.1,
  y: 0.2,
  w: 0.5,
  h: 0.1,
};

/** The editor draws text at the screen's size, in a view that it moves to the overlay's place. */
async function previewText(phone: TestPhone, page: Size) {
  const services = await phone.createServices();
  const typesetter = await loadTypesetter(services);
  const frame = withShortSide(page, 334);
  const preview = drawImage(services.skia, frame, (canvas) => {
    canvas.translate(TEXT.x * frame.width, TEXT.y * frame.height);
    drawText(canvas, typesetter, TEXT, frame);
  });
  return lookAt(preview.encodeToBytes());
}

describe.each([
  ['without a crop', WHOLE_RECT],
  ['with a crop', { x: 0.1, y: 0.2, w: 0.9, h: 0.75 }],
])('%s', (_name, crop) => {
  test.each([0, 90, 180, 270] as const)(
    'overlays land within 0.5%% of their preview at %d°',
    async (rotation) => {
      const phone = new TestPhone();
      const store = await phone.launch();
      const { id, pages } = await addDocument(store, { photos: [await plainPhoto(PHOTO)] });
      await addBlueSignature(store);
      const edits = { ...NO_EDITS, rotation, crop, overlays: [SIGNATURE, TEXT] };

      await store.dispatch(savePageEdits(id, pages[0].id, edits));

      const saved = await lookAtStored(phone, (await savedPages(store, id))[0].renderedUri);
      const preview = await previewText(phone, pageSize(PHOTO, edits));
      expect(saved.boundsOf(isBlue)).toEqual(rectNear(SIGNATURE));
      expect(saved.boundsOf(isDark)).toEqual(rectNear(preview.boundsOf(isDark)!));
    },
  );
});
