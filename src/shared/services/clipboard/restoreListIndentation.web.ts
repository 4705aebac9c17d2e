const collapseWhiteSpace = (text: string) => text.replace(/\s+/g, ' ').trim();

function getListDepth(item: Element): number {
  const list = item.parentElement?.closest('ul, ol');
  return list ? 1 + getListDepth(list) : 0;
}

/**
 * Indents the lines of `text` that are list items in `html`. Web pages and
 * online editors copy a nested list as unindented lines without bullets.
 */
export function restoreListIndentation(text: string, html: string): string {
  if (!html.includes('<li') || /^[ \t\u3000]+\S/m.test(text)) {
    return text;
  }
  // The parsed document is inert: it loads no resource and runs no script.
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  body.querySelectorAll('br, p').forEach(element => element.after('\n'));
  const depthsByLine = new Map<string, number[]>();
  // In reverse order, nested items are removed before their parent is read.
  for (const item of [...body.querySelectorAll('li')].reverse()) {
    const depth = getListDepth(item);
    for (const line of item.textContent.split('\n').map(collapseWhiteSpace)) {
      const depths = depthsByLine.get(line) ?? [];
      depths.push(depth);
      depthsByLine.set(line, depths);
    }
    item.remove();
  }
  return text.replace(/^.+/gm, line => {
    const depth = depthsByLine.get(collapseWhiteSpace(line))?.pop() ?? 0;
    return '\t'.repeat(depth) + line;
  });
}
