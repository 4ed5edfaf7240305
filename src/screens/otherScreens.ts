import type { ComponentType } from 'react';
import { FairDiceScreen } from './fair/FairDiceScreen';
import { HistoryScreen } from './history/HistoryScreen';
import { RollDetailScreen } from './history/RollDetailScreen';
import { PurchaseScreen } from './purchase/PurchaseScreen';
import type { OtherRoute, ScreenProps } from './routes';
import { SetEditorScreen } from './sets/SetEditorScreen';
import { SetsScreen } from './sets/SetsScreen';
import { NoticesScreen } from './settings/NoticesScreen';
import { PrivacyScreen } from './settings/PrivacyScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { SkinsScreen } from './settings/SkinsScreen';

/** Every screen but the table. The first roll waits for none of them. */
export const OTHER_SCREENS: { [Name in OtherRoute]: ComponentType<ScreenProps<Name>> } = {
  History: HistoryScreen,
  RollDetail: RollDetailScreen,
  Sets: SetsScreen,
  SetEditor: SetEditorScreen,
  Settings: SettingsScreen,
  Skins: SkinsScreen,
  Purchase: PurchaseScreen,
  FairDice: FairDiceScreen,
  Privacy: PrivacyScreen,
  Notices: NoticesScreen,
};
