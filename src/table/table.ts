import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { type DieType, MAX_BODIES, fitsOnTable } from '../dice/dieType';
import { type DieResult, resultShowing, totalOf } from '../dice/result';
import type { Roll, Trigger } from '../dice/roll';
import type { TableDie } from '../dice/tableDie';
import type { TalliesStore } from '../fairness/tallies';
import type { HistoryStore } from '../history/history';
import type { DeviceStore } from '../platform/device';
import type { Toaster } from '../platform/services';
import type { SetsStore } from '../sets/sets';
import type { SettingsStore } from '../settings/settings';
import type { Persisted, Saver } from '../storage/persisted';
import type { Flick, Stage } from '../tray/thrower';
import { TABLE_FORMAT, type TableContents } from './format';

interface Collaborators {
  saver: Saver;
  stage: Stage;
  toaster: Toaster;
  createId: () => string;
  device: DeviceStore;
  history: HistoryStore;
  sets: SetsStore;
  settings: SettingsStore;
  tallies: TalliesStore;
}

const typesOf = (dice: readonly TableDie[]) => dice.map(({ type }) => type);

/** The dice on the table and the life of a roll. Nothing can be changed while dice are rolling. */
export class TableStore {
  status: 'idle' | 'rolling' | 'settled' = 'idle';
  /** Stays as it was rolled when the table is edited. */
  lastRoll: Roll | undefined;
  /** Each tab has its own table, so the stored one is read only at launch. */
  private contents: TableContents;
  /** The table before each of the latest removals in a row, oldest first. */
  private undoable: TableContents[] = [];
  private readonly stored: Persisted<TableContents>;

  constructor(private readonly parts: Collaborators) {
    this.stored = parts.saver.open(TABLE_FORMAT);
    this.contents = this.stored.value;
    this.lastRoll = parts.history.rolls[0];
    parts.stage.show(this.dice);
    makeAutoObservable<TableStore, 'contents' | 'undoable' | 'stored' | 'parts'>(this, {
      lastRoll: observableRef,
      contents: observableRef,
      undoable: observableRef,
      stored: false,
      parts: false,
    });
    reaction(
      () => parts.device.inFront,
      () => this.finishRoll(),
    );
  }

  get dice(): readonly TableDie[] {
    return this.contents.dice;
  }

  get held(): TableDie[] {
    return this.dice.filter((die) => die.held);
  }

  get loose(): TableDie[] {
    return this.dice.filter((die) => !die.held);
  }

  get rolling(): boolean {
    return this.status === 'rolling';
  }

  get canRoll(): boolean {
    return !this.rolling && this.loose.length > 0;
  }

  get canUndo(): boolean {
    return this.undoable.length > 0;
  }

  countOf(type: DieType): number {
    return this.dice.filter((die) => die.type === type).length;
  }

  add(type: DieType): void {
    if (!this.rolling && this.hasRoomFor(this.dice, [type])) {
      this.edit({ dice: [...this.dice, this.createDie(type)] });
    }
  }

  remove(id: string): void {
    this.keepOnly(this.dice.filter((die) => die.id !== id));
  }

  /** Takes a held die only when no loose die of the type is left. */
  removeNewest(type: DieType): void {
    const newest = [...this.held, ...this.loose].filter((die) => die.type === type).pop();
    if (newest) this.remove(newest.id);
  }

  clear(): void {
    this.keepOnly([]);
  }

  undo(): void {
    const previous = this.undoable.at(-1);
    if (previous) this.edit(previous, this.undoable.slice(0, -1));
  }

  /** A tap in the tray removes a loose die and returns a held one. */
  tap(id: string): void {
    if (this.held.some((die) => die.id === id)) this.setHeld([id], false);
    else this.remove(id);
  }

  hold(id: string): void {
    const die = this.loose.find((each) => each.id === id);
    if (this.rolling || !die) return;
    if (die.value === undefined) this.parts.toaster.show('Roll this die before holding it');
    else this.setHeld([id], true);
  }

  returnHeld(): void {
    this.setHeld(
      this.held.map(({ id }) => id),
      false,
    );
  }

  /** Replaces the loose dice with a set and rolls it. Held dice stay on the shelf. */
  rollSet(types: readonly DieType[], name?: string): void {
    if (this.rolling || !this.hasRoomFor(this.held, types)) return;
    // Dice that are already in the tray are thrown again, not swapped for their twins.
    const spare = [...this.loose];
    const dice = types.map((type) => {
      const index = spare.findIndex((die) => die.type === type);
      return (index >= 0 && spare.splice(index, 1)[0]) || this.createDie(type);
    });
    this.edit({ dice: [...this.held, ...dice], name });
    this.roll('tap');
  }

  roll(trigger: Trigger, flick?: Flick): void {
    if (!this.canRoll) return;
    const { stage, sets, settings, device } = this.parts;
    // A re-throw of what was not held is no new handful.
    const isHandful = this.status === 'idle' || this.held.length === 0;
    this.status = 'rolling';
    this.undoable = [];
    const unseen = settings.values.quickRolls || device.reduceMotion;
    stage.roll({ flick, unseen }, (results) => {
      this.settle(trigger, results);
      if (isHandful) sets.noteHandful(typesOf(this.loose));
    });
  }

  /** Completes a roll that nobody is watching any more. */
  finishRoll(): void {
    if (this.rolling) this.parts.stage.finish();
  }

  private settle(trigger: Trigger, results: DieResult[]): void {
    const { history, tallies, settings, createId } = this.parts;
    const held = this.held.flatMap(({ type, value }) => (value ? resultShowing(type, value) : []));
    this.lastRoll = {
      id: createId(),
      createdAt: new Date().toISOString(),
      trigger,
      results,
      total: totalOf(results),
      skinId: settings.skin.id,
      name: this.contents.name,
      held: held.length > 0 ? held : undefined,
    };
    history.record(this.lastRoll);
    tallies.record(results);
    const values = new Map(this.loose.map(({ id }, index) => [id, results[index]?.value]));
    const dice = this.dice.map((die) => ({ ...die, value: values.get(die.id) ?? die.value }));
    this.save({ ...this.contents, dice });
    this.status = 'settled';
  }

  private createDie(type: DieType): TableDie {
    return { id: this.parts.createId(), type, addedAt: Date.now() };
  }

  private hasRoomFor(present: readonly TableDie[], types: readonly DieType[]): boolean {
    const fits = fitsOnTable([...typesOf(present), ...types]);
    if (!fits) this.parts.toaster.show(`Table is full (${MAX_BODIES} dice)`, 'error');
    return fits;
  }

  private keepOnly(dice: TableDie[]): void {
    if (this.rolling || dice.length === this.dice.length) return;
    this.edit({ dice }, [...this.undoable, this.contents]);
  }

  /** Holding changes no value, so the total on show stays current. */
  private setHeld(ids: readonly string[], held: boolean): void {
    if (this.rolling) return;
    const dice = this.dice.map((die) => (ids.includes(die.id) ? { ...die, held } : die));
    this.undoable = [];
    this.save({ ...this.contents, dice });
    this.parts.stage.show(dice);
  }

  private edit(contents: TableContents, undoable: TableContents[] = []): void {
    this.status = 'idle';
    this.undoable = undoable;
    this.save(contents);
    this.parts.stage.show(contents.dice);
  }

  private save(contents: TableContents): void {
    this.contents = contents;
    this.stored.update(() => contents);
  }
}
