// One user's part of the phone's key-value storage. Every value is `{ format, value }` as JSON.
const FORMAT = 1;

const MESSAGES = {
  read: 'Platespeak could not read its data on this phone. Nothing was changed.',
  write: 'This could not be saved on your phone. Free up some space and try again.',
  newerFormat: 'Your data was saved by a newer Platespeak. Update the app to open it.',
};

async function explained(message, action) {
  try {
    return await action();
  } catch (cause) {
    throw new Error(message, { cause });
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Null for a value that is missing or damaged; what that means is up to the value's owner. */
function unwrap(text) {
  const stored = parseJson(text);
  if (stored?.format > FORMAT) throw new Error(MESSAGES.newerFormat);
  return stored?.value ?? null;
}

export function createUserValues(storage, userId) {
  const prefix = `platespeak/${userId}/`;
  const keyOf = (name) => prefix + name;
  const writesUnderWay = new Set();
  let isClosed = false;

  async function change(action) {
    // A late answer from the server must not put data back after sign-out.
    if (isClosed) return;
    const write = explained(MESSAGES.write, action);
    writesUnderWay.add(write);
    await write.finally(() => writesUnderWay.delete(write));
  }

  async function names() {
    const keys = await explained(MESSAGES.read, () => storage.getAllKeys());
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function close() {
    isClosed = true;
    await Promise.allSettled([...writesUnderWay]);
  }

  return {
    names,

    async read(name) {
      return unwrap(await explained(MESSAGES.read, () => storage.getItem(keyOf(name))));
    },

    /** The values, in the order of their names. */
    async readMany(wanted) {
      if (wanted.length === 0) return [];
      const keys = wanted.map(keyOf);
      const texts = new Map(await explained(MESSAGES.read, () => storage.multiGet(keys)));
      return keys.map((key) => unwrap(texts.get(key)));
    },

    write: (name, value) =>
      change(() => storage.setItem(keyOf(name), JSON.stringify({ format: FORMAT, value }))),

    async remove(unwanted) {
      if (unwanted.length > 0) await change(() => storage.multiRemove(unwanted.map(keyOf)));
    },

    isClosed: () => isClosed,
    close,

    open() {
      isClosed = false;
    },

    async wipe() {
      await close();
      const keys = (await names()).map(keyOf);
      if (keys.length > 0) await storage.multiRemove(keys);
    },
  };
}
