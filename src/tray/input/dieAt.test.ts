import fc from 'fast-check';
import { feltAspect, fitCamera, project } from '../../render/camera';
import { boundsOf } from '../animation/zoom';
import { arrangeTidily } from '../layout/arrange';
import { bodiesOf } from '../layout/layout';
import { anyTable, tableOf } from '../testing/tables';
import { dieAt } from './dieAt';

const VIEW = { width: 304, height: 260 };

const laidOut = (table) => arrangeTidily(table, feltAspect(VIEW.width, VIEW.height));

test('a touch on any body, on the floor or the shelf, finds its die', () => {
  fc.assert(
    fc.property(anyTable, (table) => {
      const layout = laidOut(table);
      const camera = fitCamera(VIEW.width, VIEW.height, boundsOf(layout.space));
      for (const { dieId, pose } of bodiesOf(layout.dice)) {
        const { x, y } = project(camera, pose.position.x, pose.position.y, pose.position.z);
        expect(dieAt(layout, VIEW, x, y)).toBe(dieId);
      }
    }),
    { seed: 7, numRuns: 15 },
  );
});

test.each(['d2', 'd4', 'd6', 'd8', 'd10', 'd12', 'd20'])(
  'a lone %s is under the centre of the view, and not under its corner',
  (type) => {
    const layout = laidOut(tableOf([type]));
    expect(dieAt(layout, VIEW, VIEW.width / 2, VIEW.height / 2)).toBe('die0');
    expect(dieAt(layout, VIEW, 30, 30)).toBeUndefined();
  },
);
