import type { ComponentType } from 'react';
import { FairDiceScreen } from '../../fairness/screens/FairDiceScreen';
import { HistoryScreen } from '../../history/screens/HistoryScreen';
import { PurchaseScreen } from '../../purchase/screens/PurchaseScreen';
import { SetEditorScreen } from '../../sets/screens/SetEditorScreen';
import { SetsScreen } from '../../sets/screens/SetsScreen';
import { SettingsScreen } from '../../settings/screens/SettingsScreen';
import { SkinsScreen } from '../../settings/screens/SkinsScreen';
import { NoticesScreen } from '../legal/NoticesScreen';
import { PrivacyScreen } from '../legal/PrivacyScreen';
import { RollDetailRoute } from './RollDetailRoute';
import type { OtherRoute, ScreenProps } from './routes';

/** Every screen but the table. The first roll waits for none of them. */
export const OTHER_SCREENS: { [Name in OtherRoute]: ComponentType<ScreenProps<Name>> } = {
  History: HistoryScreen,
  RollDetail: RollDetailRoute,
  Sets: SetsScreen,
  SetEditor: SetEditorScreen,
  Settings: SettingsScreen,
  Skins: SkinsScreen,
  Purchase: PurchaseScreen,
  FairDice: FairDiceScreen,
  Privacy: PrivacyScreen,
  Notices: NoticesScreen,
};
