import {getFontStyle} from '../typography';

test.each([
  {
    title: 'body text grows by the text scale',
    variant: 'body',
    text: 'Report',
    textScale: 1.3,
    expected: 21,
  },
  {
    title: 'a title grows by as much as body text',
    variant: 'title',
    text: 'Report',
    textScale: 1.3,
    expected: 29,
  },
  {
    title: 'Tamil text is a tenth smaller',
    variant: 'heading',
    text: 'புகார்',
    textScale: 1,
    expected: 18,
  },
  {
    title: 'Hindi text keeps its size',
    variant: 'heading',
    text: 'शिकायत',
    textScale: 1,
    expected: 20,
  },
  {
    title: 'no text is smaller than 12',
    variant: 'caption',
    text: 'புகார்',
    textScale: 1,
    expected: 12,
  },
])('$title', ({variant, text, textScale, expected}) => {
  const actual = getFontStyle({variant, text, textScale}).fontSize;

  expect(actual).toBe(expected);
});
