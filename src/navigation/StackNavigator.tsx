import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { ErrorBoundary } from '@components/templates/ErrorBoundary';
import { useAdapters } from '@hooks/useServices';
import { AccountSnapshotsScreen } from '@screens/AccountSnapshotsScreen';
import { AlignmentEditorScreen } from '@screens/AlignmentEditorScreen';
import { CoinBalanceScreen } from '@screens/CoinBalanceScreen';
import { CropEditorScreen } from '@screens/CropEditorScreen';
import { DishDetailScreen } from '@screens/DishDetailScreen';
import { DishFormScreen } from '@screens/DishFormScreen';
import { ExportListScreen } from '@screens/ExportListScreen';
import { LegalDocumentScreen } from '@screens/LegalDocumentScreen';
import { LegalIndexScreen } from '@screens/LegalIndexScreen';
import { LicensesScreen } from '@screens/LicensesScreen';
import { PinEditorScreen } from '@screens/PinEditorScreen';
import { RemakeFormScreen } from '@screens/RemakeFormScreen';
import { SettingsScreen } from '@screens/SettingsScreen';
import { SignInScreen } from '@screens/SignInScreen';
import { SyncStatusScreen } from '@screens/SyncStatusScreen';
import { TwinFrameScreen } from '@screens/TwinFrameScreen';
import { DARK_THEME, useAppTheme } from '@styles/theme';

import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Dark in both themes, so that the surround does not tint the food. */
const DARK_ROUTES: ReadonlySet<keyof StackRoutes> = new Set([
  'TwinFrame',
  'PinEditor',
  'CropEditor',
  'AlignmentEditor',
] as const);

/** Editors are cards, not native modals, which would cover sheets and dialogs. A swipe back would fight their drags. */
const EDITOR_OPTIONS = { animation: 'fade_from_bottom', gestureEnabled: false } as const;

interface StackNavigatorProps {
  isSignedIn: boolean;
}

export function StackNavigator({ isSignedIn }: StackNavigatorProps): ReactElement {
  const { crashReporter } = useAdapters();
  const appTheme = useAppTheme();
  const getTheme = (name: keyof StackRoutes) => (DARK_ROUTES.has(name) ? DARK_THEME : appTheme);

  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        // From iOS 26 a swipe anywhere goes back by default, which would fight the wipe and sliders.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: getTheme(route.name).colors.background },
      })}
      screenLayout={({ route, navigation, children }) => (
        <ThemeProvider theme={getTheme(route.name)}>
          <ErrorBoundary
            crashReporter={crashReporter}
            onGoBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
          >
            {children}
          </ErrorBoundary>
        </ThemeProvider>
      )}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name='Tabs' component={TabNavigator} />
          <Stack.Screen name='DishDetail' component={DishDetailScreen} />
          <Stack.Screen name='TwinFrame' component={TwinFrameScreen} />
          <Stack.Screen name='CoinBalance' component={CoinBalanceScreen} />
          <Stack.Screen name='ExportList' component={ExportListScreen} />
          <Stack.Screen name='AccountSnapshots' component={AccountSnapshotsScreen} />
          <Stack.Screen name='SyncStatus' component={SyncStatusScreen} />
          <Stack.Screen name='Settings' component={SettingsScreen} />
          <Stack.Screen name='LegalIndex' component={LegalIndexScreen} />
          <Stack.Screen name='Licenses' component={LicensesScreen} />
          <Stack.Group screenOptions={EDITOR_OPTIONS}>
            <Stack.Screen name='DishForm' component={DishFormScreen} />
            <Stack.Screen name='RemakeForm' component={RemakeFormScreen} />
            <Stack.Screen name='PinEditor' component={PinEditorScreen} />
            <Stack.Screen name='CropEditor' component={CropEditorScreen} />
            <Stack.Screen name='AlignmentEditor' component={AlignmentEditorScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name='SignIn' component={SignInScreen} />
      )}
      <Stack.Screen name='LegalDocument' component={LegalDocumentScreen} />
    </Stack.Navigator>
  );
}
