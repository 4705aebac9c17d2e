import fc from 'fast-check';

import { AsciiBuffer } from './AsciiBuffer';

it('writes numbers as JavaScript formats them, while it grows', () => {
  const hundredthsArbitrary = fc.oneof(fc.integer(), fc.nat(1100));
  fc.assert(
    fc.property(
      fc.array(hundredthsArbitrary, { maxLength: 400, size: 'max' }),
      values => {
        const buffer = new AsciiBuffer();
        for (const value of values) {
          buffer.writeHundredths(value);
          buffer.writeText(', ');
        }
        expect(Buffer.from(buffer.drainBytes()).toString()).toBe(
          values.map(value => `${value / 100}, `).join(''),
        );
      },
    ),
    { seed: 1 },
  );
});
