import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LegalDocumentId } from '@domain/legal';

export type TabRoutes = {
  Dishes: undefined;
  Remakes: undefined;
  Plaza: undefined;
  Account: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  DishDetail: { dishId: string };
  /** Without `dishId`, adds a dish. `opensRemakeForm` continues to the new dish's first remake. */
  DishForm: { dishId?: string; opensRemakeForm?: boolean };
  /** Without `remakeId`, adds a remake. */
  RemakeForm: { dishId: string; remakeId?: string };

  TwinFrame: { remakeId: string };
  /** `pinId` opens that pin's form. */
  PinEditor: { remakeId: string; pinId?: string };
  CropEditor: { remakeId: string };
  AlignmentEditor: { remakeId: string };

  CoinBalance: undefined;
  ExportList: undefined;
  AccountSnapshots: undefined;
  SyncStatus: undefined;
  Settings: undefined;
  LegalIndex: undefined;
  LegalDocument: { documentId: LegalDocumentId };
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
