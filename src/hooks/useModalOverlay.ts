import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { overlayStore } from '@stores/overlayStore';

/** For a component that covers the screens: hides them from screen readers, and closes their keyboard. */
export function useModalOverlay(): void {
  useEffect(() => {
    Keyboard.dismiss();
    overlayStore.setState(state => ({ openCount: state.openCount + 1 }));
    return () => overlayStore.setState(state => ({ openCount: state.openCount - 1 }));
  }, []);
}
