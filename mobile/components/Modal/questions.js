import { createStore } from '../../hooks/createStore.js';

// Questions wait in one line and share one Modal, since iOS presents only one at a time.
export const questions = createStore([]);

/**
 * Shows a dialog, and resolves to the `value` of the choice made, or undefined when it is dismissed or
 * `signal` aborts. A choice is a Button's props with a `value`. `content(answer)` draws under the title.
 */
export function ask({ signal, ...question }) {
  return new Promise((resolve) => {
    const entry = { ...question, answer };
    function answer(value) {
      questions.set(questions.get().filter((other) => other !== entry));
      resolve(value);
    }
    signal?.addEventListener('abort', () => answer(undefined));
    questions.set([...questions.get(), entry]);
  });
}

/** Resolves to whether the user agreed to do what `label` says. */
export async function confirm({ label, variant = 'primary', ...question }) {
  return (await ask({ ...question, choices: [{ label, variant, value: true }] })) === true;
}

export const tell = (question) => ask({ ...question, choices: [{ label: 'Got it' }], dismissLabel: null });
