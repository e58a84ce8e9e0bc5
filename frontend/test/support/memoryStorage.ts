/** An AsyncStorage whose `setItem` fails beyond `capacity` characters. */
export const memoryStorage = {
  items: new Map<string, string>(),
  capacity: Infinity,
  reset() {
    this.items.clear();
    this.capacity = Infinity;
  },
  getSize() {
    return [...this.items.values()].reduce((size, text) => size + Buffer.byteLength(text), 0);
  },
  async getItem(key: string) {
    return this.items.get(key) ?? null;
  },
  async setItem(key: string, text: string) {
    const growth = text.length - (this.items.get(key)?.length ?? 0);
    if (growth > 0 && this.getSize() + growth > this.capacity)
      throw new Error('database or disk is full');
    this.items.set(key, text);
  },
  async getAllKeys() {
    return [...this.items.keys()];
  },
  async multiRemove(keys: string[]) {
    keys.forEach((key) => this.items.delete(key));
  },
};
