import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Table: undefined;
  History: undefined;
  RollDetail: { id: string };
  Sets: undefined;
  /** `id` edits a saved set; `notation` starts a new one from those dice. */
  SetEditor: { id?: string; notation?: string } | undefined;
  Settings: undefined;
  Skins: undefined;
  Purchase: undefined;
  FairDice: undefined;
  Privacy: undefined;
  Notices: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
