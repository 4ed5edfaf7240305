import { observer } from 'mobx-react-lite';
import { formatNotation } from '../../dice/notation';
import { Announcement } from '../../ui/Announcement';
import { useStore } from '../../ui/stores';
import { describeRoll } from '../../ui/words/roll';
import { TableStore } from '../table';

/** Tells a screen reader each result, and what is on the table after each change. */
export const TableAnnouncement = observer(() => {
  const { status, lastRoll, dice, keepsHeldDice } = useStore(TableStore);
  const notation = formatNotation(dice.map(({ type }) => type));
  const text = {
    idle: notation ? `${notation} on the table` : 'The table is empty',
    rolling: undefined,
    settled: lastRoll && describeRoll(lastRoll),
  }[status === 'settled' && lastRoll?.held && !keepsHeldDice ? 'idle' : status];
  return <Announcement text={text} occasion={lastRoll?.id} />;
});
