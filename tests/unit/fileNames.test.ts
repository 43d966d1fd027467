import fc from 'fast-check';

import { sanitizeFileName } from '@domain/fileNames';

describe('sanitizeFileName', () => {
  it('keeps letters of any script, accents and emoji', () => {
    expect(sanitizeFileName('Crème brûlée 麻婆豆腐 👩‍🍳')).toBe('Crème brûlée 麻婆豆腐 👩‍🍳');
  });

  it('replaces characters that are reserved in paths and URIs', () => {
    expect(sanitizeFileName('Mac/cheese: "best"? #2')).toBe('Mac cheese best 2');
  });

  it('cannot name a parent directory or a hidden file', () => {
    expect(sanitizeFileName('../../.secret')).toBe('secret');
  });

  it('shortens a long name between graphemes', () => {
    expect(sanitizeFileName('👩‍🍳'.repeat(60))).toBe('👩‍🍳'.repeat(14));
  });

  it('returns one path segment within the byte limit for any text', () => {
    const texts = fc.string({ unit: 'binary', maxLength: 120, size: 'max' });
    fc.assert(
      fc.property(texts, text => {
        const name = sanitizeFileName(text);
        expect(name).not.toMatch(/^\.|[/\\\p{Cc}]/u);
        expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(160);
      }),
      { seed: 1 }
    );
  });
});
