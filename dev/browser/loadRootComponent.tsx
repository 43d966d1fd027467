import type { ComponentType } from 'react';
import { TextInput } from 'react-native';

import { createPreviewTools, type PreviewTools } from './createPreviewTools';
import { takeLaunchUrl } from './launchUrl';
import { PreviewApp } from './PreviewApp';
import { TOOLS_READY_EVENT, WideLayout } from './WideLayout';

declare global {
  interface Window {
    /** For the end-to-end tests and the browser's console. */
    previewTools: PreviewTools;
  }
}

const WIDE_WINDOW_QUERY = '(min-width: 900px)';

export async function loadRootComponent(): Promise<ComponentType> {
  const wideWindow = window.matchMedia(WIDE_WINDOW_QUERY);
  // The two layouts run the app in different documents, and only one may hold the database.
  wideWindow.addEventListener('change', () => window.location.reload());

  if (wideWindow.matches) {
    const appUrl = takeLaunchUrl();
    return function WideRoot() {
      return <WideLayout appUrl={appUrl} />;
    };
  }

  // `BottomSheetTextInput` calls this on blur; react-native-web has only its former name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  const tools = await createPreviewTools();
  window.previewTools = tools;
  window.parent.dispatchEvent(new CustomEvent(TOOLS_READY_EVENT, { detail: tools }));
  return function PreviewRoot() {
    return <PreviewApp tools={tools} />;
  };
}
