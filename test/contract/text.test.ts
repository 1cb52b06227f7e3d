import {expect, it} from 'vitest';
import {displayNameSchema} from '../../contract/account';
import {TEXT_LIMITS} from '../../contract/limits';
import {descriptionSchema, titleSchema} from '../../contract/posts';
import {searchWords} from '../../contract/searchWords';
import {typedText} from '../../contract/text';

it('counts characters as people see them', () => {
  const comment = typedText('comment', TEXT_LIMITS.comment);
  expect(comment.safeParse('👍🏽'.repeat(300)).success).toBe(true);
  expect(comment.safeParse('👍🏽'.repeat(301)).success).toBe(false);
});

it.each([
  ['   ', 'Add a title.'],
  ['\u200b\u200b\u200b', 'Add a title.'],
  [undefined, 'Add a title.'],
  [7, 'The title must be text.'],
  [' ab ', 'The title needs at least 3 characters.'],
  ['a'.repeat(61), 'Keep the title to 60 characters.'],
  ['nul\0here', 'The title has a character that can’t be saved.'],
  ['half \ud83d', 'The title has a character that can’t be saved.'],
])('refuses the title %j', (title, message) => {
  expect(titleSchema.safeParse(title).error?.issues).toMatchObject([{message}]);
});

it('never asks for text that is optional', () => {
  expect(descriptionSchema.safeParse(null).error?.issues).toMatchObject([
    {message: 'The description must be text.'},
  ]);
});

it('reduces text to plain words and their singulars', () => {
  expect(searchWords('Kid’s CAFÉ shelves, 100%').join(' ')).toBe(
    'kids kid cafe shelves shelf 100 %',
  );
});

it.each([
  ['Anonymous', false],
  ['anónymous.', false],
  ['Anon\u200bymous', false],
  [' DELETED  user', false],
  ['Anonymous Andy', true],
  ['🌻', true],
])('knows whether %j is a name that anyone may take', (name, allowed) => {
  expect(displayNameSchema.safeParse(name).success).toBe(allowed);
});
