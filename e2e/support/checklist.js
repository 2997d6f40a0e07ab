/** The screens underneath stay in the page, hidden. */
export const shown = (page, text, options) => page.getByText(text, options).filter({ visible: true });

export const tap = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' }).tap();

/** The card of the checklist's item with this number, counting from 1. */
export const itemCard = (page, number) => page.getByTestId(`item-${number}`).filter({ visible: true });

export const answer = (page, number, result) =>
  itemCard(page, number).getByRole('radio', { name: result, exact: true }).tap();

/** Taps OK on every item of the open checklist but those numbered in `except`. Returns how many items it has. */
export async function answerAllOk(page, { except = [] } = {}) {
  await itemCard(page, 1).waitFor();
  const progress = page.getByRole('progressbar', { name: 'Items answered' });
  const count = Number(await progress.getAttribute('aria-valuemax'));
  for (let number = 1; number <= count; number++) {
    if (!except.includes(number)) await answer(page, number, 'OK');
  }
  return count;
}
