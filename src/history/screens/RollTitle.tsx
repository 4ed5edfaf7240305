import type { Roll } from '../../dice/roll';
import { Text } from '../../ui/Text';
import { wrapBetweenDice } from '../../ui/wrapBetweenDice';
import { notationOf } from './rollText';

/** `Fireball · 8d6`, or the notation alone. */
export function RollTitle({ roll, centered }: { roll: Roll; centered?: boolean }) {
  return (
    <Text variant="label" centered={centered}>
      {roll.name !== undefined && `${roll.name} · `}
      {wrapBetweenDice(notationOf(roll))}
    </Text>
  );
}
