import { useNavigation } from '@react-navigation/native';
import type { Rollable } from '../../sets/format';
import { useStore } from '../../ui/stores';
import { TableStore } from '../table';

/** The words and props of a button that rolls a set. `first` is called before either of its actions. */
export function useRollable({ id, name, formula, notation }: Rollable, first?: () => void) {
  const table = useStore(TableStore);
  const navigation = useNavigation();
  const label = name ?? notation;
  // Labels are the long part of notation, and a name already says what they do.
  const note = name && notation.replace(/\[.*?\]/g, '');
  return {
    label,
    note,
    'aria-label': `Roll ${label} ${note ?? ''}`.trim(),
    onPress() {
      first?.();
      table.rollFormula(formula, { setId: id });
    },
    onLongPress() {
      first?.();
      navigation.navigate('SetEditor', id ? { id } : { notation });
    },
  };
}
