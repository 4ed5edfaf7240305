import { Fragment } from 'react';
import { sectionsOf } from '../../dice/breakdown';
import { type JudgedDie, scoreOf } from '../../dice/evaluate';
import type { DieResult } from '../../dice/result';
import { type Roll, evaluationOf } from '../../dice/roll';
import { DieIcon } from '../../ui/DieIcon';
import { Heading } from '../../ui/Heading';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { formatNumber, formatReplaced, formatTens, titleOf } from '../../ui/words/breakdown';

const nameFaces = (faces: readonly DieResult[]) =>
  faces.map(({ type, value }) => `${type}: ${value}`).join(', ');

function detailOf(die: JudgedDie, isHeld: boolean): string | undefined {
  const { term, results, replaced, exploded, dropped } = die;
  const { type, tens, units } = results[0]!;
  const facts = [
    tens !== undefined && `Tens ${formatTens(tens)} · Units ${units}`,
    (results.length > 1 || type !== `d${term.sides}`) && `From ${nameFaces(results)}`,
    replaced.length > 0 && `Was ${formatReplaced(die)}`,
    exploded && 'Exploded',
    term.hit && ['Failure', '', 'Hit'][scoreOf(die, term) + 1],
    dropped && 'Dropped',
    isHeld && 'Held',
  ];
  return facts.filter(Boolean).join(' · ') || undefined;
}

/** A row for each of a roll's dice, with all that happened to it. */
export function DieRows({ roll }: { roll: Roll }) {
  const evaluation = evaluationOf(roll);
  const sections = sectionsOf(evaluation);
  const hasHeadings = sections.some(({ kind }) => kind !== 'sides');
  return (
    <>
      {sections.map((section) => (
        <Fragment key={titleOf(section)}>
          {hasHeadings && <Heading>{titleOf(section)}</Heading>}
          {section.dice.map((die, index) => (
            <Row
              key={index}
              testID="die-result"
              title={`d${die.term.sides}`}
              detail={detailOf(die, evaluation.held.includes(die.slots[0]!))}
              leading={
                <DieIcon
                  type={die.results[0]!.type}
                  size={34}
                  color={die.dropped ? 'muted' : 'accent'}
                />
              }
              trailing={
                <Text variant="title" color={die.dropped ? 'muted' : 'text'}>
                  {formatNumber(die)}
                </Text>
              }
            />
          ))}
        </Fragment>
      ))}
      {roll.rerolled && <Row title="Given up in this re-roll" detail={nameFaces(roll.rerolled)} />}
    </>
  );
}
