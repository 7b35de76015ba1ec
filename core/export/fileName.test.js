// Any title makes a safe file name.
import fc from 'fast-check';
import { safeFileName } from './fileName.js';

test.each([
  ['Little fox', 'Little fox'],
  ['小猫 🐱', '小猫 🐱'],
  ['../../etc/passwd', 'etc passwd'],
  ['=SUM(A1): "50%" <cat>?', 'SUM(A1) 50 cat'],
  ['cat\u202egnp.exe', 'cat gnp exe'],
  ['-rf', 'rf'],
  ['NUL', 'NUL_'],
  ['...', 'Beadlark'],
])('"%s" becomes "%s"', (title, name) => expect(safeFileName(title)).toBe(name));

test('the name is never empty, too long or unsafe', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'large' }), fc.string(), (wide, plain) => {
      const name = safeFileName(plain + wide);
      expect(name).toMatch(/^[^\s\p{C}./\\:*?"<>|%#][^\p{Cc}\p{Cf}./\\:*?"<>|%#]*$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(200);
    }),
  );
});
