// Android cannot read back a value much larger than this.
const LARGEST_VALUE = 2e6;

export const values = new Map();

export default {
  getItem: async (name) => {
    if (values.get(name)?.length > LARGEST_VALUE) throw new Error('Row too big to fit into CursorWindow');
    return values.get(name) ?? null;
  },
  setItem: async (name, value) => {
    values.set(name, value);
  },
  removeItem: async (name) => {
    values.delete(name);
  },
};
