import { describe, expect, it } from 'vitest';
import { runPython } from './python';

describe('the Python interpreter', () => {
  it.each([
    ['print(-7 // 2, -7 % 2, 2 + 3 * 2 ** 2)', '-4 1 14'],
    ["s = 'python'\nprint(s[1:4], s[-2], s[4:0:-1], s[1::2])", 'yth o ohty yhn'],
    ['a = [1, 2]\nb = a\nb[0] = 5\nprint(a)', '[5, 2]'],
    ['a, b = 1, 2\na, b = b, a + b\nprint(a, b)', '2 3'],
    ['def f(x):\n  x = x + 1\n  return x\nx = 1\nprint(f(x), x)', '2 1'],
    [
      'for i in range(9, 2, -3):\n  if i > 6:\n    print(0)\n  elif i > 3:\n    print(1)\n  else:\n    print(i)',
      '0\n1\n3',
    ],
  ])('runs %j', (program, output) => {
    expect(runPython(program)).toBe(output);
  });

  it.each(['print(y)', 'a = [1]\nprint(a[1])', 'while 1 > 0:\n  x = 1', 'print(1 @ 2)'])(
    'refuses %j',
    (program) => {
      expect(() => runPython(program)).toThrow();
    },
  );
});
