import { View } from 'react-native';
import type { DieType } from '../../dice/dieType';
import { Text } from '../../ui/Text';
import { expectedBand } from '../band';
import { verdictOf } from '../verdict';
import { FaceCounts } from './FaceCounts';
import { Histogram } from './Histogram';
import { describeVerdict } from './verdictText';

/** A verdict in plain words, over the counts that it rests on. */
export function Findings({ type, counts }: { type: DieType; counts: readonly number[] }) {
  const verdict = verdictOf(counts);
  const band = expectedBand(counts);
  const [headline, explanation] = describeVerdict(verdict, type, counts, band);
  return (
    <>
      <View>
        <Text variant="label" color={verdict === 'uneven' ? 'danger' : 'accent'}>
          {headline}
        </Text>
        <Text>{explanation}</Text>
      </View>
      {verdict !== 'unrolled' && (
        <>
          <Histogram counts={counts} band={band} />
          <FaceCounts counts={counts} band={band} />
        </>
      )}
    </>
  );
}
