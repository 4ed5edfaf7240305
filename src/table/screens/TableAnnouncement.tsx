import { observer } from 'mobx-react-lite';
import { useRoot } from '../../app/context';
import { formatNotation } from '../../dice/notation';
import { describeRoll } from '../../dice/roll';
import { Announcement } from '../../ui/Announcement';

/** Tells a screen reader each result, and what is on the table after each change. */
export const TableAnnouncement = observer(() => {
  const { status, lastRoll, dice } = useRoot().table;
  const notation = formatNotation(dice.map(({ type }) => type));
  const text = {
    idle: notation ? `${notation} on the table` : 'The table is empty',
    rolling: undefined,
    settled: lastRoll && describeRoll(lastRoll),
  }[status];
  return <Announcement text={text} occasion={lastRoll?.id} />;
});
