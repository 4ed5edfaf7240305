import { MAX_BODIES, bodyKindsOf } from '../dice/dieType';
import { type DieResult, resultsOf } from '../dice/result';
import type { TableDie } from '../dice/tableDie';
import type { Impact } from '../throw/impact';
import { type Outcome, runThrow } from '../throw/playback';
import type { RandomSource } from '../throw/random';
import { type Throw, planThrow } from '../throw/throw';
import { arrangeTidily, inTableOrder, rearrange, shownDice, shows } from './layout/arrange';
import { type Arrangement, bodiesOf } from './layout/layout';
import { fitSpace } from './layout/space';
import type { RollOptions, Stage } from './thrower';

/** What the stage asks of its view. A `cut` shows an arrangement at once, a `move` animates to it. */
export type Cue =
  | { type: 'cut' | 'move'; arrangement: Arrangement }
  | { type: 'throw'; arrangement: Arrangement; plan: Throw; rollId: number };

/** What the view tells the stage. */
export type Report =
  { type: 'impacts'; impacts: Impact[] } | { type: 'settled'; rollId: number; outcome: Outcome };

/** The stage as the tray sees it. */
export interface ViewableStage extends Stage {
  /** Where the dice rest, or rested before the roll in progress. */
  arrangement(): Arrangement;
  isRolling(): boolean;
  /** Sends every cue to `view` until the returned function is called, which finishes any roll. */
  attach(view: (cue: Cue) => void): () => void;
  report(report: Report): void;
  /** Sets the width over depth of the felt on the screen. */
  reshape(aspect: number): void;
}

interface StageServices {
  random: RandomSource;
  onImpacts(impacts: readonly Impact[]): void;
}

interface RollInProgress {
  id: number;
  plan: Throw;
  onSettled(results: DieResult[]): void;
}

/** Dice are laid out afresh when the view's aspect changes by more than this factor. */
const RESHAPE_FACTOR = 1.35;

/** All that is heard of a roll that nobody watches. */
const UNSEEN_LANDING: Impact = { surface: 'felt', coin: false, strength: 0.7 };

export function createStage({ random, onImpacts }: StageServices): ViewableStage {
  let aspect = 1;
  let measured = false;
  /** The aspect that the dice were last spread for. */
  let spreadFor = aspect;
  let current = arrangeTidily([], aspect);
  /** The arrangements before the latest edits, so that Undo puts every die back where it lay. */
  let past: Arrangement[] = [];
  let view: ((cue: Cue) => void) | undefined;
  let rolling: RollInProgress | undefined;
  let rollCount = 0;
  /** A table that came during a roll, and waits for its end. */
  let waiting: readonly TableDie[] | undefined;

  function present(type: 'cut' | 'move', arrangement: Arrangement) {
    current = arrangement;
    view?.({ type, arrangement });
  }

  function show(table: readonly TableDie[]) {
    waiting = rolling && table;
    if (rolling) return;
    const dice = shownDice(table, current);
    if (shows(current, dice)) return;
    const next = past.find((each) => shows(each, dice)) ?? rearrange(current, dice, aspect);
    past = [current, ...past].slice(0, MAX_BODIES);
    present('move', next);
  }

  function roll({ flick, unseen }: RollOptions, onSettled: RollInProgress['onSettled']) {
    finish();
    const thrown = current.dice.filter((die) => !die.held);
    if (thrown.length === 0) return onSettled([]);
    const { space, shelved } = fitSpace(current.dice, [], aspect);
    const bodies = bodiesOf(thrown).map(({ kind, pose }) => ({ kind, from: pose }));
    const plan = planThrow({ bodies, floor: space, flick }, random);

    current = { space, dice: inTableOrder(current.dice, [...thrown, ...shelved]) };
    past = [];
    spreadFor = aspect;
    rolling = { id: ++rollCount, plan, onSettled };
    if (view && !unseen)
      return view({ type: 'throw', arrangement: current, plan, rollId: rolling.id });
    onImpacts([UNSEEN_LANDING]);
    finish();
  }

  function finish() {
    if (rolling) settle(rolling, runThrow(rolling.plan));
  }

  function settle({ onSettled }: RollInProgress, { labels, poses }: Outcome) {
    rolling = undefined;
    const thrown = current.dice.filter((die) => !die.held);
    const results = resultsOf(
      thrown.map(({ type }) => type),
      labels,
    );
    let body = 0;
    const landed = thrown.map((die, index) => ({
      ...die,
      value: results[index]!.value,
      poses: bodyKindsOf(die.type).map(() => poses[body++]!),
    }));
    const held = current.dice.filter((die) => die.held);
    present('cut', {
      space: current.space,
      dice: inTableOrder(current.dice, [...landed, ...held]),
    });
    respreadIfReshaped();
    onSettled(results);
    if (waiting) show(waiting);
  }

  function respreadIfReshaped() {
    if (Math.max(aspect / spreadFor, spreadFor / aspect) > RESHAPE_FACTOR) respread('move');
  }

  function respread(type: 'cut' | 'move') {
    spreadFor = aspect;
    past = [];
    present(type, arrangeTidily(current.dice, aspect));
  }

  return {
    show,
    roll,
    finish,
    arrangement: () => current,
    isRolling: () => rolling !== undefined,
    attach(newView) {
      finish();
      view = newView;
      present('cut', current);
      return () => {
        if (view !== newView) return;
        view = undefined;
        finish();
      };
    },
    report(report) {
      if (report.type === 'impacts') onImpacts(report.impacts);
      else if (rolling?.id === report.rollId) settle(rolling, report.outcome);
    },
    reshape(newAspect) {
      aspect = newAspect;
      const first = !measured;
      measured = true;
      if (rolling) return;
      if (first) respread('cut');
      else respreadIfReshaped();
    },
  };
}
