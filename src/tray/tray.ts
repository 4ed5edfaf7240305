import type { TableDie } from '../dice/tableDie';
import type { Impact } from '../throw/impact';
import { type Outcome, runThrow } from '../throw/playback';
import type { RandomSource } from '../throw/random';
import { planThrow } from '../throw/throw';
import { CAP_SECONDS } from '../throw/tuning';
import { arrangeForThrow, arrangeTidily, rearrange, vacatedSpots } from './layout/arrange';
import { type Layout, type PlacedDie, bodiesOf, withPoses } from './layout/layout';
import type { Report, Update } from './messages';
import { type Flick, type Flight, type Thrower, resultsById } from './thrower';

/** Knows where each die lies. Which dice there are, their values and their holds are the table's. */
export interface Tray extends Thrower {
  /** New dice drop in and missing ones leave. No other die moves or turns. */
  show(dice: readonly TableDie[]): void;
  /** Where the dice rest, or rested before the throw that is in the air. */
  layout(): Layout;
  /** Sends every update to `view` until the returned function is called. */
  attach(view: (update: Update) => void): () => void;
  report(report: Report): void;
  /** Sets the width over depth of the felt on the screen. */
  reshape(aspect: number): void;
}

interface TrayServices {
  random: RandomSource;
  onImpacts(impacts: readonly Impact[]): void;
}

/** A view that has not landed a throw by now has stopped drawing, and the rest is run without it. */
export const STALLED_MS = (CAP_SECONDS + 0.5) * 1000;

/** Dice are laid out afresh when the view's aspect changes by more than this factor. */
const RESHAPE_FACTOR = 1.35;

/** All that is heard of a throw that nobody watches. */
const UNSEEN_LANDING: Impact = { surface: 'felt', coin: false, strength: 0.7 };

export function createTray({ random, onImpacts }: TrayServices): Tray {
  let table: readonly TableDie[] = [];
  let aspect = 1;
  let measured = false;
  let laidOutFor = aspect;
  let layout = arrangeTidily([], aspect);
  let vacated: PlacedDie[] = [];
  let view: ((update: Update) => void) | undefined;
  let throwCount = 0;
  /** The throw whose landing the view has yet to report. */
  let awaited: { throwId: number; land(outcome?: Outcome): void } | undefined;

  function present(next: Layout, animated: boolean) {
    layout = next;
    view?.({ type: 'layout', layout, animated });
  }

  function layOutAfresh(animated: boolean) {
    laidOutFor = aspect;
    vacated = [];
    present(arrangeTidily(table, aspect), animated);
  }

  function show(dice: readonly TableDie[]) {
    table = dice;
    if (awaited) return;
    if (Math.max(aspect / laidOutFor, laidOutFor / aspect) > RESHAPE_FACTOR) {
      return layOutAfresh(true);
    }
    const next = rearrange(layout, dice, aspect, vacated);
    if (next === layout) return;
    vacated = vacatedSpots(layout, next, vacated);
    present(next, true);
  }

  function throwDice(all: readonly TableDie[], ids: readonly string[], flick?: Flick): Flight {
    show(all);
    const { ready, thrown, resting } = arrangeForThrow(layout, all, ids, aspect);
    const request = {
      bodies: bodiesOf(thrown).map(({ kind, pose }) => ({ kind, from: pose })),
      resting: bodiesOf(resting).map(({ kind, pose }) => ({ kind, pose })),
      floor: ready.space,
      flick,
    };
    const plan = planThrow(request, random);
    const dice = thrown.map(({ id, type }) => ({ id, type }));
    const throwId = ++throwCount;

    const start: Flight['start'] = (unseen, onLanded) => {
      function land(outcome = runThrow(plan)) {
        clearTimeout(stalled);
        awaited = undefined;
        present(withPoses(ready, thrown, outcome.poses), false);
        onLanded(resultsById({ dice, plan }, outcome));
      }
      const stalled = setTimeout(() => landIfAwaited(throwId), STALLED_MS);
      awaited = { throwId, land };
      layout = ready;
      laidOutFor = aspect;
      vacated = [];
      if (view && !unseen) return view({ type: 'throw', layout, dice, plan, throwId });
      onImpacts([UNSEEN_LANDING]);
      land();
    };
    return { dice, plan, start, finish: () => landIfAwaited(throwId) };
  }

  function landIfAwaited(throwId: number, outcome?: Outcome) {
    if (awaited?.throwId === throwId) awaited.land(outcome);
  }

  return {
    show,
    throwDice,
    layout: () => layout,
    attach(newView) {
      view = newView;
      present(layout, false);
      awaited?.land();
      return () => {
        if (view !== newView) return;
        view = undefined;
        awaited?.land();
      };
    },
    report(report) {
      if (report.type === 'impacts') onImpacts(report.impacts);
      else landIfAwaited(report.throwId, report.outcome);
    },
    reshape(newAspect) {
      aspect = newAspect;
      if (measured || awaited) show(table);
      else layOutAfresh(false);
      measured = true;
    },
  };
}
