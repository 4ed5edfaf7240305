import { action, makeObservable, observable, observableRef } from 'mobx';
import type { DieType } from '../dice/dieType';
import type { DieResult } from '../dice/result';
import { sumOf } from '../dice/sum';
import type { Toaster } from '../platform/services';
import type { RandomSource } from '../throw/random';
import { rollDice } from '../throw/rollDice';
import { type Tallies, countsOf, withResults } from './tallies';

export const TRIAL_ROLLS = 5000;

/** Work stops after this long so that taps and drawing get their turn. */
const SLICE_MS = 25;

/** Thousands of simulated throws of one die, run between frames and stored nowhere. */
export class Trial {
  running = false;
  private tallies: Tallies = {};
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly type: DieType,
    private readonly random: RandomSource,
    private readonly toaster: Toaster,
  ) {
    makeObservable<Trial, 'tallies' | 'runSlice'>(this, {
      running: observable,
      tallies: observableRef,
      start: action,
      cancel: action,
      runSlice: action,
    });
  }

  get counts(): readonly number[] {
    return countsOf(this.tallies, this.type);
  }

  get rolled(): number {
    return sumOf(this.counts);
  }

  start(): void {
    if (this.running) return;
    this.tallies = {};
    this.running = true;
    this.timer = setTimeout(() => this.runSlice());
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.running = false;
  }

  private runSlice(): void {
    const deadline = performance.now() + SLICE_MS;
    const remaining = TRIAL_ROLLS - this.rolled;
    const results: DieResult[] = [];
    try {
      do results.push(...rollDice([this.type], this.random).results);
      while (results.length < remaining && performance.now() < deadline);
    } catch {
      this.toaster.show("Couldn't roll, try again", 'error');
      return this.cancel();
    }
    this.tallies = withResults(this.tallies, results);
    this.running = results.length < remaining;
    if (this.running) this.timer = setTimeout(() => this.runSlice());
  }
}
