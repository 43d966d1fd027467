import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

import { FakeAppleButton } from '../../dev/stand-ins/FakeAppleButton';
import { FakeDatePicker } from '../../dev/stand-ins/FakeDatePicker';
import { App } from '../../src/App';
import type { TestPhone } from './createTestPhone';

/** Renders the whole app over the phone's services. `onRender` is called on every commit. */
export function renderApp({ adapters, services }: TestPhone, onRender = () => {}) {
  adapters.DatePicker = FakeDatePicker;
  if (adapters.appleSignIn) adapters.appleSignIn.Button = FakeAppleButton;
  return render(
    <Profiler id='app' onRender={onRender}>
      <App services={services} />
    </Profiler>
  );
}
