// A local file as a part of a form. The server tells its type from the bytes.
export const uploads = {
  formPart: (uri) => ({ uri, name: 'picture', type: 'application/octet-stream' }),
};
