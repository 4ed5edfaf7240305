import type { Flourish, Scene } from '../../render/scene';
import type { Impact } from '../../throw/impact';
import { type Playback, advance, outcomeOf, startPlayback } from '../../throw/playback';
import { POSE_SIZE, readPose, writePose } from '../../throw/pose';
import { PICK_UP_SECONDS } from '../../throw/tuning';
import type { Highlight } from '../host/command';
import { bodiesOf } from '../layout/layout';
import type { Cue, Report } from '../tray';
import { GLIDE_SECONDS, catchUp } from './moves';
import { type Sprite, restingSprite, startMove } from './sprite';
import { advanceCast, recast } from './sprites';
import { boundsOf, spaceOf, stillZoom, zoomTo } from './zoom';

/** The part of a scene that moves. */
type Action = Pick<Scene, 'bounds' | 'shelfEdge' | 'bodies' | 'poses' | 'flourishes'>;

/** Turns the stage's cues into motion over time. It knows no clock and no canvas. */
interface Director {
  cue(cue: Cue): void;
  highlight(highlights: readonly Highlight[]): void;
  press(dieId: string | undefined): void;
  /** Plays `seconds`. Returns whether anything is still moving. */
  advance(seconds: number): boolean;
  /** The present moment, in storage that the next call reuses. */
  action(): Action;
}

interface Roll {
  id: number;
  playback: Playback;
  /** In the order of the playback's bodies. */
  sprites: Sprite[];
}

const FLOURISH_SECONDS = 1.1;

export function createDirector(report: (report: Report) => void): Director {
  let cast: Sprite[] = [];
  let zoom = stillZoom({ halfWidth: 1, halfDepth: 1, shelfDepth: 0 });
  let roll: Roll | undefined;
  let pressedDieId: string | undefined;
  let highlighted: readonly Highlight[] = [];
  let flourishProgress = 0;
  const poses: number[] = [];

  function cue(next: Cue) {
    const { dice, space } = next.arrangement;
    const bodies = bodiesOf(dice);
    roll = undefined;
    if (next.type !== 'move') highlighted = [];
    if (next.type === 'cut') {
      cast = bodies.map(restingSprite);
      zoom = stillZoom(space);
      return;
    }
    cast = recast(cast, bodies);
    zoom = zoomTo(zoom, space, next.type === 'throw' ? PICK_UP_SECONDS : GLIDE_SECONDS);
    if (next.type === 'throw') {
      const sprites = cast.filter((_, index) => bodies[index]?.held === false);
      for (const sprite of sprites) if (sprite.move) startMove(sprite, catchUp(sprite.pose));
      roll = { id: next.rollId, playback: startPlayback(next.plan), sprites };
    }
  }

  function advanceRoll({ playback, sprites }: Roll, seconds: number, impacts: Impact[]) {
    advance(playback, seconds);
    // The playback reuses its impacts, and these outlive the frame.
    for (let index = 0; index < playback.impactCount; index++) {
      impacts.push({ ...playback.impacts[index]! });
    }
    for (let body = 0; body < sprites.length; body++) {
      const sprite = sprites[body]!;
      if (sprite.move || playback.done) sprite.target = readPose(playback.poses, body);
    }
  }

  function endRoll({ id, playback, sprites }: Roll) {
    roll = undefined;
    for (const sprite of sprites) sprite.pose = sprite.target;
    report({ type: 'settled', rollId: id, outcome: outcomeOf(playback) });
  }

  function writePoses() {
    poses.length = cast.length * POSE_SIZE;
    let thrown = 0;
    for (let body = 0; body < cast.length; body++) {
      const sprite = cast[body]!;
      const from = roll?.sprites[thrown] === sprite ? thrown++ * POSE_SIZE : undefined;
      if (!roll || from === undefined || sprite.move) {
        writePose(poses, body, sprite.pose);
      } else {
        const source = roll.playback.poses;
        for (let at = 0; at < POSE_SIZE; at++) poses[body * POSE_SIZE + at] = source[from + at]!;
      }
    }
  }

  function flourishes(): Flourish[] {
    if (flourishProgress >= 1) return [];
    return highlighted
      .map(({ dieId, kind }) => ({
        body: cast.findIndex((sprite) => sprite.dieId === dieId),
        kind,
        progress: flourishProgress,
      }))
      .filter(({ body }) => body >= 0);
  }

  return {
    cue,
    highlight(highlights) {
      // One flourish a roll, however often its highlights are repeated.
      if (roll || highlighted.length > 0) return;
      highlighted = highlights;
      flourishProgress = 0;
    },
    press(dieId) {
      pressedDieId = dieId;
    },
    advance(seconds) {
      const impacts: Impact[] = [];
      if (roll) advanceRoll(roll, seconds, impacts);
      const changing = advanceCast(cast, seconds, pressedDieId, impacts);
      zoom.elapsed += seconds;
      flourishProgress += seconds / FLOURISH_SECONDS;
      if (impacts.length > 0) report({ type: 'impacts', impacts });
      if (roll?.playback.done) endRoll(roll);
      const flourishing = highlighted.length > 0 && flourishProgress < 1;
      return roll !== undefined || changing || flourishing || zoom.elapsed < zoom.seconds;
    },
    action() {
      const space = spaceOf(zoom);
      writePoses();
      return {
        bounds: boundsOf(space),
        shelfEdge: space.shelfDepth > 0 ? space.halfDepth : null,
        bodies: cast,
        poses,
        flourishes: flourishes(),
      };
    },
  };
}
