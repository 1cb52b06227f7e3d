import {countGraphemes} from 'unicode-segmenter/grapheme';
import {z} from 'zod';

export interface LengthLimit {
  min: number;
  max: number;
}

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;
const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;

/** The length that both the form's counter and the server use: 👍🏽 is one. */
export function textLength(value: string): number {
  return countGraphemes(value.trim());
}

/** A string from a machine, such as a token or a key. */
export function opaqueString(maxLength: number) {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .refine(value => !UNSTORABLE.test(value), 'This is not valid text.');
}

/** Text that a person typed. `noun` names it in errors: "title", "comment". */
export function typedText(noun: string, {min, max}: LengthLimit) {
  const missing = `Add ${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}.`;

  function findFault(value: string) {
    const length = textLength(value);
    if (UNSTORABLE.test(value)) {
      return `The ${noun} has a character that can’t be saved.`;
    }
    if (min > 0 && !VISIBLE.test(value)) {
      return missing;
    }
    if (length < min) {
      return `The ${noun} needs at least ${min} characters.`;
    }
    return length > max ? `Keep the ${noun} to ${max} characters.` : null;
  }

  return z
    .string({
      error: issue =>
        issue.input == null && min > 0 ? missing : `The ${noun} must be text.`,
    })
    .trim()
    .superRefine((value, context) => {
      const message = findFault(value);
      if (message) {
        context.addIssue({code: 'custom', message});
      }
    });
}
