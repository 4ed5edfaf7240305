import { useState } from 'react';
import { facesOf } from '../../dice/handful';
import { parseNotation } from '../../dice/notation/parse';
import { evaluationOf } from '../../dice/roll';
import { HistoryStore } from '../../history/history';
import { singleNotation } from '../../odds/luck';
import { OddsScreen, type Subject } from '../../odds/screens/OddsScreen';
import { SetsStore } from '../../sets/sets';
import { TableStore } from '../../table/table';
import { useStore } from '../../ui/stores';
import type { ScreenProps } from './routes';

/** Joins the odds to the table, the sets and History. With no notation, they are the table's. */
export function OddsRoute({ route }: ScreenProps<'Odds'>) {
  const table = useStore(TableStore);
  const sets = useStore(SetsStore);
  const history = useStore(HistoryStore);

  const [subject] = useState((): Subject | undefined => {
    const { notation, setId } = route.params ?? {};
    const { handful } = table;
    const formula = notation ? parseNotation(notation).formula : handful.formula;
    if (!formula?.terms.length) return undefined;
    const single = singleNotation(formula);
    const last = history.rolls.find(
      (roll) => singleNotation(evaluationOf(roll).formula) === single,
    );
    return {
      formula,
      name: (notation ? sets.find({ setId }, formula) : table.set)?.name,
      held: notation
        ? []
        : facesOf(handful).map((faces, slot) => (handful.dice[slot]!.held ? faces : [])),
      last: last ? evaluationOf(last).values : [],
    };
  });
  return <OddsScreen subject={subject} />;
}
