import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { lazy, Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';

// The app hides the splash screen once its first screen is ready.
void preventAutoHideAsync();

// Each branch imports modules that throw on the other platform, so only one may be evaluated.
const PlatformRoot = lazy(async () => {
  const { loadRootComponent } =
    Platform.OS === 'web'
      ? await import('./browser/loadRootComponent')
      : await import('./phone/loadRootComponent');
  return { default: await loadRootComponent() };
});

function DevRoot(): ReactElement {
  return (
    <Suspense>
      <PlatformRoot />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
