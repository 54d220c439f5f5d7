import { TrustedClock } from './TrustedClock';

const MINUTE = 60_000;
const SERVER = Date.parse('2026-12-08T10:00:00Z');

function phone() {
  const time = { wall: SERVER + 120 * MINUTE, steady: 500 };
  const launch = () => new TrustedClock({ wall: () => time.wall, steady: () => time.steady });
  const clock = launch();
  clock.hear(SERVER, 0);
  return { time, clock, launch };
}

test.each([-120, 120])('setting the date by %i minutes in the foreground changes nothing', (by) => {
  const { time, clock } = phone();
  time.steady += MINUTE;
  time.wall += by * MINUTE;
  expect(clock.now()).toBe(SERVER + MINUTE);
});

test('time asleep counts, though the steady clock stood still', () => {
  const { time, clock } = phone();
  const mark = clock.mark();
  time.wall += 10 * MINUTE;
  clock.wakeFrom(mark);
  expect(clock.now()).toBe(SERVER + 10 * MINUTE);
});

test('setting the date back in the background wins no time', () => {
  const { time, clock } = phone();
  const mark = clock.mark();
  time.steady += 5 * MINUTE;
  time.wall -= 60 * MINUTE;
  clock.wakeFrom(mark);
  expect(clock.now()).toBe(SERVER + 5 * MINUTE);
});

test.each([
  [3, 3],
  [-60, 0],
])('a restart with the date %i minutes on counts %i', (moved, counted) => {
  const { time, clock, launch } = phone();
  const mark = clock.mark();
  time.wall += moved * MINUTE;
  time.steady = 0;
  const restarted = launch();
  restarted.restartFrom(mark);
  expect(restarted.now()).toBe(SERVER + counted * MINUTE);
});

test('a slow reply does not jog a clock that agrees with it, and corrects one that does not', () => {
  const { time, clock } = phone();
  time.steady += 8000;
  clock.hear(SERVER + 1000, 8000);
  expect(clock.now()).toBe(SERVER + 8000);
  clock.hear(SERVER + MINUTE, 200);
  expect(clock.now()).toBe(SERVER + MINUTE + 100);
});
