/** Gives a function that runs the tasks of one key one after another. With none waiting, a task starts at once. */
export function createOrder() {
  const lastOf = new Map();
  return (key, task) => {
    const result = lastOf.has(key) ? lastOf.get(key).then(task) : task();
    const last = result.catch(() => {}).then(() => void (lastOf.get(key) === last && lastOf.delete(key)));
    lastOf.set(key, last);
    return result;
  };
}
