// A browser's forms take a Blob.
export const uploads = { formPart: async (uri) => (await fetch(uri)).blob() };
