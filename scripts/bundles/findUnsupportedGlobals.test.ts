import { findUnsupportedGlobals } from './findUnsupportedGlobals';

it('reports browser globals and the Intl constructors that Hermes lacks', () => {
  const source = `
    const title = document.title + new TextDecoder().decode(structuredClone(bytes));
    const bytes = new Intl.Segmenter() ?? new Intl.Collator();
  `;
  expect(findUnsupportedGlobals(source, 'module.ts')).toEqual([
    'document',
    'TextDecoder',
    'structuredClone',
    'Intl.Segmenter',
  ]);
});

it('ignores local bindings, property names and types', () => {
  const source = `
    class Failure { constructor(readonly reason: string) { String(reason); } }
    type Options = Record<string, Blob>;
    export function Title({ document }: Partial<Options>) {
      setTimeout(() => console.log(document.window as unknown as File));
      return <></>;
    }
  `;
  expect(findUnsupportedGlobals(source, 'Title.tsx')).toEqual([]);
});
