/** Returns what pdf.js finds on each page. `unpdf` is that package, which Jest cannot load itself. */
export async function readPdf(unpdf, bytes) {
  const document = await unpdf.getDocumentProxy(Uint8Array.from(bytes), {
    stopAtErrors: true,
  });
  const { OPS } = await unpdf.getResolvedPDFJS();
  const readPage = async (_, index) => {
    const page = await document.getPage(index + 1);
    const { items } = await page.getTextContent({ disableNormalization: true });
    const lines = items
      .filter(({ str }) => str.trim())
      .map(({ str, width, transform: [, , , fontSize, x, y] }) => ({
        text: str,
        x,
        y,
        width,
        fontSize,
      }));
    const readOperands = async name => {
      const { fnArray, argsArray } = await page.getOperatorList();
      return argsArray.filter(
        (_item, position) => fnArray[position] === OPS[name],
      );
    };
    return {
      size: page.view.slice(2).map(Math.round).join('×'),
      lines,
      texts: lines.map(({ text }) => text),
      links: await page.getAnnotations(),
      readOperands,
    };
  };
  return Promise.all(Array.from({ length: document.numPages }, readPage));
}
