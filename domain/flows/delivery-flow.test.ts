import { expect, test } from 'vitest';
import { diallable } from './delivery-flow';

test.each([
  ['+1 (202) 555-0177', '+12025550177'],
  ['(+31) 20 555 0177', '+31205550177'],
  ['Tel. 030/555.0177', '0305550177'],
  ['202 555 0177 ext. 12', '2025550177'],
  ['2025550177;12#', '2025550177'],
  ['ask at the desk', undefined],
  [null, undefined],
])('the number %s is dialled as %s', (phone, dialled) => expect(diallable(phone)).toBe(dialled));
