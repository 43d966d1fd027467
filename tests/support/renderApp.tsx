import { render } from '@testing-library/react-native';

import { FakeAppleButton } from '../../dev/stand-ins/FakeAppleButton';
import { FakeDatePicker } from '../../dev/stand-ins/FakeDatePicker';
import { App } from '../../src/App';
import type { TestPhone } from './createTestPhone';

/** Renders the whole app over the phone's services. */
export function renderApp({ adapters, services }: TestPhone) {
  adapters.DatePicker = FakeDatePicker;
  if (adapters.appleSignIn) adapters.appleSignIn.Button = FakeAppleButton;
  return render(<App services={services} />);
}
