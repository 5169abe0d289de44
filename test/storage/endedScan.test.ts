import { finishScan } from '../../src/app/scan/finishScan';
import { selectShots } from '../../src/app/scan/scanSlice';
import { removeShot } from '../../src/app/scan/shots';
import { discardScan } from '../../src/app/scan/storedScan';
import { finishShots, takeShots } from '../helpers/libraryActions';
import { TestPhone } from '../helpers/testPhone';

/** The app is killed once a shot has its source, and before it has its page. */
async function killedWhileDrawing({ isDiscarded }: { isDiscarded: boolean }) {
  const phone = new TestPhone();
  const store = await phone.launch();
  phone.disk.intercept = async ({ kind, target }) => {
    if (isDiscarded && kind === 'write' && target.includes('.source.')) await store.dispatch(discardScan());
    if (target.includes('.page.')) phone.disk.killApp();
  };
  await takeShots(phone, store, 1);
  await finishShots(store);
  phone.disk.mend();
  return phone;
}

async function scanOfOneShot() {
  const phone = new TestPhone();
  const store = await phone.launch();
  await takeShots(phone, store, 1);
  await finishShots(store);
  return { phone, store };
}

async function shotsAtLaunch(phone: TestPhone) {
  return selectShots((await phone.launch()).getState());
}

test('a shot that was discarded while it was being drawn is not offered back', async () => {
  const phone = await killedWhileDrawing({ isDiscarded: true });

  expect(await shotsAtLaunch(phone)).toEqual([]);
});

test('the next launch removes what a discarded shot went on to write', async () => {
  const phone = await killedWhileDrawing({ isDiscarded: true });

  await phone.launch();

  expect(phone.disk.listFiles()).toEqual([]);
});

test('the last shot of a resumed scan stays removed', async () => {
  const phone = await killedWhileDrawing({ isDiscarded: false });
  const store = await phone.launch();

  await store.dispatch(removeShot(selectShots(store.getState())[0].id));

  expect(await shotsAtLaunch(phone)).toEqual([]);
});

test('a finished scan is not offered back when the app is killed before its files go', async () => {
  const { phone, store } = await scanOfOneShot();
  phone.disk.intercept = ({ target }) => target.endsWith('/scan') && phone.disk.killApp();
  await store.dispatch(finishScan(null));
  phone.disk.mend();

  expect(await shotsAtLaunch(phone)).toEqual([]);
});

test('a scan can be discarded on a full phone', async () => {
  const { phone, store } = await scanOfOneShot();
  phone.disk.fillAfter(0);

  await store.dispatch(discardScan());

  expect(await shotsAtLaunch(phone)).toEqual([]);
});
