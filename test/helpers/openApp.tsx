import { fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import type { TestPhone } from './testPhone';

/** Starts the whole app on the phone. */
export async function openApp(phone: TestPhone) {
  await render(<App services={await phone.createServices()} />);
}

/** Kills the app and starts it again. */
export async function restartApp(phone: TestPhone) {
  phone.disk.killApp();
  await screen.unmount();
  await openApp(phone);
}

/** Waits until a control with this name can be used, and presses it. */
export async function tap(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
