import { observer } from 'mobx-react-lite';
import { formatNotation } from '../../dice/notation/format';
import { Announcement } from '../../ui/Announcement';
import { useStore } from '../../ui/stores';
import { describeRoll } from '../../ui/words/roll';
import { TableStore } from '../table';

/** Tells a screen reader each result, and what is on the table after each change. */
export const TableAnnouncement = observer(() => {
  const { status, lastRoll, handful, hasStaleReading } = useStore(TableStore);
  const notation = formatNotation(handful.formula);
  const text = {
    idle: notation ? `${notation} on the table` : 'The table is empty',
    rolling: undefined,
    settled: lastRoll && describeRoll(lastRoll),
  }[status === 'settled' && hasStaleReading ? 'idle' : status];
  return <Announcement text={text} occasion={lastRoll?.id} />;
});
