import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';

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
