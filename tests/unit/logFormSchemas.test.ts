import { createInitialValues } from '@domain/remakeForm';
import { dishFormSchema } from '@schemas/dishFormSchema';
import { remakeFormSchema } from '@schemas/remakeFormSchema';

import { buildPhoto } from '../support/logFixtures';

const listMessages = result => result.error?.issues.map(issue => issue.message) ?? [];

describe('dishFormSchema', () => {
  const parseName = name => dishFormSchema.safeParse({ name, coverPhoto: null });

  it('rejects a name of only spaces', () => {
    expect(listMessages(parseName('   '))).toEqual(['dishes.form.nameRequired']);
  });

  it('accepts 60 graphemes, counted after trimming', () => {
    const name = `${'a'.repeat(59)}👩‍🍳`;

    expect(parseName(` ${name} `).data.name).toBe(name);
  });

  it('rejects 61 graphemes', () => {
    expect(listMessages(parseName('a'.repeat(61)))).toEqual(['common.tooLong']);
  });
});

describe('remakeFormSchema', () => {
  const values = { ...createInitialValues('2027-01-10', null), photo: buildPhoto() };

  it('accepts a remake without notes', () => {
    expect(remakeFormSchema.parse(values)).toEqual(values);
  });

  it('requires a photo', () => {
    const result = remakeFormSchema.safeParse({ ...values, photo: null });

    expect(listMessages(result)).toEqual(['remakeForm.photo.required']);
  });

  it('rejects a note of 1,001 graphemes', () => {
    const result = remakeFormSchema.safeParse({ ...values, methodNote: '가'.repeat(1001) });

    expect(listMessages(result)).toEqual(['common.tooLong']);
  });
});
