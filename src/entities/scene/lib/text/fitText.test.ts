import { estimateAdvance, estimatedTextEngine } from './estimatedTextEngine';
import { fitText } from './fitText';
import { wrapText } from './wrapText';

const fitLabel = text =>
  fitText(
    text,
    estimatedTextEngine,
    [
      [40, 1],
      [20, 2],
    ],
    { maxWidth: 130 },
  );

it('uses the largest fit, on one line for a short text with line breaks', () => {
  expect(fitLabel('a\nb')).toMatchObject({
    text: 'a b',
    style: { fontSize: 40 },
  });
});

it('balances two lines', () => {
  expect(fitLabel('京都旅行の計画表')).toMatchObject({ width: 74, height: 40 });
});

it.each(['ホットコーヒー豆', 'おーーーーいお茶'])(
  'starts no line of %s with a prolonged sound mark',
  inputText => {
    const { text, style } = fitLabel(inputText);
    const lines = wrapText(
      text,
      style.maxWidth,
      charCode => estimateAdvance(charCode) * style.fontSize,
    );

    expect(lines.map(line => line.text.startsWith('ー'))).toEqual([
      false,
      false,
    ]);
  },
);

it.each([
  ['many words', 'word '.repeat(100), 40],
  ['one long word', 'x'.repeat(500), 20],
])('shortens %s with an ellipsis', (_name, inputText, expectedHeight) => {
  const { text, width, height } = fitLabel(inputText);

  expect([text.at(-1), height]).toEqual(['…', expectedHeight]);
  expect(width).toBeLessThanOrEqual(130);
});
