// The code printed in a chart's cell. Perler's "80-19001" is too long for one, so it is "P01", as
// crafters write it.
export const cellCode = ({ code }) => code.replace(/^80-1\d0?(\d{2,3})$/, 'P$1');
