import { runThrow } from '../playback';
import { mixed } from './handfuls';
import { throwsOf } from './series';

declare const INPUT: { count: number; rolls: number; seed: number };
declare function print(line: string): void;

const throws = Array.from(throwsOf({ ...INPUT, handful: mixed(INPUT.count), aspect: 1 }));
print(JSON.stringify(throws.map((thrown) => runThrow(thrown).poses)));
