import { getPromptWidth } from '../prompt-width';

it('gives a single prompt the whole row', () => {
  expect(getPromptWidth(930, 1)).toBe(930);
});

it('sets two prompts side by side on a tablet', () => {
  expect(getPromptWidth(930, 2)).toBe(461);
});

it('leaves the edge of a second prompt in view on a phone', () => {
  expect(getPromptWidth(336, 2)).toBe(316);
});
