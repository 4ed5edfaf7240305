import { makeAutoObservable, runInAction } from 'mobx';
import type { MotionSensor, SystemState } from './services';

/** What the device is doing and what it can do. */
export class DeviceStore {
  inFront = true;
  reduceMotion = false;
  sensor: 'missing' | 'withheld' | 'ready' = 'missing';

  constructor(
    system: SystemState,
    private readonly motionSensor: MotionSensor,
  ) {
    makeAutoObservable<DeviceStore, 'motionSensor'>(this, { motionSensor: false });
    system.watchForeground((inFront) => runInAction(() => (this.inFront = inFront)));
    system.watchReduceMotion((reduced) => runInAction(() => (this.reduceMotion = reduced)));
    void motionSensor.isPresent().then((present) => {
      if (present) this.setAccess(!motionSensor.needsAccess());
    });
  }

  /** Must be called during a tap. Resolves to whether the sensor can now be read. */
  async askForSensor(): Promise<boolean> {
    const granted = await this.motionSensor.requestAccess();
    this.setAccess(granted);
    return granted;
  }

  private setAccess(granted: boolean): void {
    this.sensor = granted ? 'ready' : 'withheld';
  }
}
