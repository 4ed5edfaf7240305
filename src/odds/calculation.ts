import { action, makeObservable, observableRef } from 'mobx';
import type { Formula } from '../dice/formula';
import { type Odds, workOutOdds } from '../dice/odds/odds';
import type { Faces } from '../dice/readDie';

/** Work stops after this long so that taps and drawing get their turn. */
const SLICE_MS = 25;

/** A formula's odds, worked out between frames. Most are ready after the first slice. */
export class Calculation {
  result: Odds | 'working' | 'too-large' = 'working';
  private readonly steps: ReturnType<typeof workOutOdds>;

  constructor(formula: Formula, held: readonly Faces[]) {
    this.steps = workOutOdds(formula, held);
    this.runSlice();
    makeObservable<Calculation, 'runSlice'>(this, { result: observableRef, runSlice: action });
  }

  /** Does the rest. Returns the way to stop. */
  finish(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const goOn = () => {
      if (this.result !== 'working') return;
      timer = setTimeout(() => {
        this.runSlice();
        goOn();
      });
    };
    goOn();
    return () => clearTimeout(timer);
  }

  private runSlice(): void {
    const deadline = performance.now() + SLICE_MS;
    let step;
    do step = this.steps.next();
    while (!step.done && performance.now() < deadline);
    if (step.done) this.result = step.value ?? 'too-large';
  }
}
