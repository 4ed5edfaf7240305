import { makeAutoObservable, observableRef, reaction } from 'mobx';
import { type DieType, MAX_BODIES, fitsOnTable } from '../dice/dieType';
import { formatNotation } from '../dice/notation';
import { resultShowing } from '../dice/result';
import type { Roll, Trigger } from '../dice/roll';
import type { TableDie } from '../dice/tableDie';
import type { TalliesStore } from '../fairness/tallies';
import type { HistoryStore } from '../history/history';
import type { DeviceStore } from '../platform/device';
import type { Toaster } from '../platform/services';
import type { SetReference, SetsStore } from '../sets/sets';
import type { SettingsStore } from '../settings/settings';
import { Persisted, type Saver } from '../storage/persisted';
import type { Flick, Thrower } from '../tray/thrower';
import { TABLE_FORMAT, type TableContents } from './format';
import { type FollowUp, Roller } from './roller';
import { type Loss, withoutLoss } from './undo';
import type { Landing } from './unfinishedRoll';

interface TableParts {
  saver: Saver;
  tray: Thrower;
  toaster: Toaster;
  device: DeviceStore;
  history: HistoryStore;
  sets: SetsStore;
  settings: SettingsStore;
  tallies: TalliesStore;
  followUp?: FollowUp;
}

/** Enough to bring back a full table that was removed die by die. */
const MAX_UNDO = MAX_BODIES;

const NO_SET: SetReference = { setId: undefined, name: undefined };

const typesOf = (dice: readonly { type: DieType }[]) => dice.map(({ type }) => type);
const idsOf = (dice: readonly TableDie[]) => dice.map(({ id }) => id);

/** The dice on the table: their values, holds and undo. Nothing can be changed during a roll. */
export class TableStore {
  /** Stays as it was rolled when the table is edited. */
  lastRoll: Roll | undefined;
  /** How many rolls in a row have had the last one's dice and total. */
  streak = 1;
  private editedSinceRoll = true;
  /** The IDs of the dice that were held during the last roll. */
  private satOut: string[] = [];
  /** Each tab has its own table, so the stored one is read only at launch. */
  private contents: TableContents;
  /** Oldest first. */
  private losses: Loss[] = [];
  private readonly stored: Persisted<TableContents>;
  private readonly roller: Roller;

  constructor(private readonly parts: TableParts) {
    const { saver, tray, toaster, device, history, settings, followUp = () => [] } = parts;
    this.stored = new Persisted(saver, TABLE_FORMAT);
    this.contents = this.stored.value;
    this.lastRoll = history.rolls[0];
    this.roller = new Roller({
      tray,
      followUp,
      isUnseen: () => settings.values.quickRolls || device.reduceMotion,
      onThrow: (dice, rolling) => this.save({ dice, rolling }),
      onFinished: (dice, roll, landings) => this.record(dice, roll, landings),
      onFailure: () => toaster.show("Couldn't roll, try again", 'error'),
    });
    makeAutoObservable<this, 'contents' | 'losses' | 'stored' | 'roller' | 'parts'>(this, {
      lastRoll: observableRef,
      contents: observableRef,
      losses: observableRef,
      stored: false,
      roller: false,
      parts: false,
    });
    reaction(
      () => device.inFront,
      () => this.finishRoll(),
    );
    const { dice, rolling } = this.contents;
    if (rolling) this.roller.resume(dice, rolling);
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
    return this.contents.rolling !== undefined;
  }

  get status(): 'idle' | 'rolling' | 'settled' {
    return this.rolling ? 'rolling' : this.editedSinceRoll ? 'idle' : 'settled';
  }

  /** Whether the last roll had held dice, and every one of them is still held. */
  get keepsHeldDice(): boolean {
    return this.satOut.length > 0;
  }

  get canRoll(): boolean {
    return !this.rolling && this.loose.length > 0;
  }

  get canUndo(): boolean {
    return !this.rolling && this.losses.length > 0;
  }

  countOf(type: DieType): number {
    return this.dice.filter((die) => die.type === type).length;
  }

  add(type: DieType): void {
    if (this.rolling) return;
    if (fitsOnTable([...typesOf(this.dice), type])) this.edit([...this.dice, this.createDie(type)]);
    else this.parts.toaster.show(`Table is full (${MAX_BODIES} dice)`, 'error');
  }

  remove(id: string): void {
    this.lose(this.dice.filter((die) => die.id === id));
  }

  /** Takes a held die only when no loose die of the type is left. */
  removeNewest(type: DieType): void {
    this.lose([...this.held, ...this.loose].filter((die) => die.type === type).slice(-1));
  }

  clear(): void {
    this.lose(this.dice);
  }

  undo(): void {
    const loss = this.losses.at(-1);
    if (this.rolling || !loss) return;
    this.losses = this.losses.slice(0, -1);
    this.edit(withoutLoss(this.dice, loss), loss.before);
  }

  /** A tap in the tray removes a loose die and returns a held one. */
  tap(id: string): void {
    if (idsOf(this.held).includes(id)) this.setHeld([id], false);
    else this.remove(id);
  }

  hold(id: string): void {
    const die = this.loose.find((each) => each.id === id);
    if (this.rolling || !die) return;
    if (die.value === undefined) this.parts.toaster.show('Roll this die before holding it');
    else this.setHeld([id], true);
  }

  returnHeld(): void {
    this.setHeld(idsOf(this.held), false);
  }

  /** Replaces every die, held ones too, with these, and rolls them. */
  rollHandful(types: readonly DieType[], reference = NO_SET): void {
    if (this.rolling) return;
    // Dice that are already in the tray are thrown again, not swapped for new ones of their type.
    const spare = [...this.dice];
    const dice = types.map((type) => {
      const index = spare.findIndex((die) => die.type === type);
      return index < 0 ? this.createDie(type) : { ...spare.splice(index, 1)[0]!, held: false };
    });
    const isSameHandful = spare.length === 0 && dice.length === this.loose.length;
    if (!isSameHandful) this.noteLoss(this.dice, dice);
    const set = this.parts.sets.find(reference, types);
    this.edit(dice, { setId: set?.id, name: set?.name });
    this.startRoll('tap');
  }

  /** Rolling accepts the table as it is, so there is nothing left to undo. */
  roll(trigger: Trigger, flick?: Flick): void {
    if (!this.canRoll) return;
    this.losses = [];
    this.startRoll(trigger, flick);
  }

  /** Completes a roll that nobody is watching any more. */
  finishRoll(): void {
    this.roller.finish();
  }

  private startRoll(trigger: Trigger, flick?: Flick): void {
    const { saver, sets, settings } = this.parts;
    const held = this.held.flatMap(({ type, value }) => (value ? resultShowing(type, value) : []));
    const start = {
      id: saver.createId(),
      createdAt: new Date().toISOString(),
      trigger,
      skinId: settings.skin.id,
      name: sets.find(this.contents, typesOf(this.dice))?.name,
      held: held.length > 0 ? held : undefined,
    };
    this.roller.start(this.contents.dice, idsOf(this.loose), start, flick);
  }

  /** The table is saved last, so that an app killed in between comes back to record the rest. */
  private record(dice: TableDie[], roll: Roll, landings: readonly Landing[]): void {
    const { history, tallies, sets } = this.parts;
    history.record(roll);
    tallies.record(
      roll.id,
      landings.map(({ result }) => result),
    );
    // What is thrown beside held dice is part of a turn, and no handful of its own.
    if (!roll.held) sets.noteHandful(typesOf(roll.results));
    this.streak = repeats(roll, this.lastRoll) ? this.streak + 1 : 1;
    this.lastRoll = roll;
    this.editedSinceRoll = false;
    this.satOut = idsOf(this.held);
    this.save({ dice, rolling: undefined });
  }

  private createDie(type: DieType): TableDie {
    return { id: this.parts.saver.createId(), type, addedAt: Date.now() };
  }

  private lose(lost: readonly TableDie[]): void {
    if (this.rolling || lost.length === 0) return;
    this.noteLoss(lost, []);
    this.edit(this.dice.filter((die) => !lost.includes(die)));
  }

  private noteLoss(lost: readonly TableDie[], brought: readonly TableDie[]): void {
    if (lost.length === 0) return;
    this.losses = [...this.losses, { before: this.contents, lost, brought }].slice(-MAX_UNDO);
  }

  /** Holding changes no value, so the total on show stays current. */
  private setHeld(ids: readonly string[], held: boolean): void {
    if (this.rolling) return;
    this.save({ dice: this.dice.map((die) => (ids.includes(die.id) ? { ...die, held } : die)) });
  }

  private edit(dice: TableDie[], { setId, name } = NO_SET): void {
    this.editedSinceRoll = true;
    this.save({ dice, setId, name });
  }

  private save(changes: Partial<TableContents>): void {
    const contents = (this.contents = { ...this.contents, ...changes });
    if (!this.satOut.every((id) => idsOf(this.held).includes(id))) this.satOut = [];
    this.stored.update(() => contents);
  }
}

function repeats(roll: Roll, previous: Roll | undefined): boolean {
  const summary = ({ results, total }: Roll) => `${formatNotation(typesOf(results))} ${total}`;
  return previous !== undefined && previous.id !== roll.id && summary(previous) === summary(roll);
}
