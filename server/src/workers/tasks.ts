/**
 * Work too heavy for the thread that serves requests. A task takes one value and gives one, and
 * both must survive `structuredClone`. Each is loaded when a thread first needs it.
 */
const TASKS = {
  writeAvailability: async () =>
    (await import('../exports/availability/writeAvailability')).writeAvailability,
  writeInventory: async () => (await import('../exports/inventory')).writeInventory,
  writeLabels: async () => (await import('../exports/labels')).writeLabels,
  previewSpreadsheet: async () => (await import('../imports/readSpreadsheet')).previewSpreadsheet,
};

export type Tasks = { [Name in keyof typeof TASKS]: Awaited<ReturnType<(typeof TASKS)[Name]>> };

export async function runTask({ name, input }: { name: keyof Tasks; input: never }) {
  const task = await TASKS[name]();
  return task(input);
}
